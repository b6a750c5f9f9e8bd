export { goBack } from './go-back';
export { useAppDispatch, useAppSelector } from './store-hooks';
export { useAccount } from './use-account';
export { type CommandRunner, useCommand } from './use-command';
export { useIsConnected } from './use-is-connected';
export { type LeaveGuard, useLeaveGuard } from './use-leave-guard';
export { useNow } from './use-now';
export { useServices } from './use-services';
export { useSession, useSessionController } from './use-session';
