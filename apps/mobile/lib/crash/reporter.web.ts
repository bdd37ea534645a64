// The web console sends no crash reports.
export const loadReporter = () => null;
