/** Query options for data that changes as phones sync. A hidden tab does not poll. */
export const AUTO_REFRESH = { refetchInterval: 15_000 };
