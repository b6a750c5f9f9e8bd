export { SignInAgainScreen as default } from '../../src/features/sign-in/sign-in-again-screen';
