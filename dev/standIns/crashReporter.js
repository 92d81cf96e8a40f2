export const crashReporterStandIn = {
  setUser: () => {},
  captureError: (error) => console.error(error),
};
