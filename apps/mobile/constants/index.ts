// Theme tokens: the only place that holds a colour or a size.
export * from './colors';
export * from './layout';
export * from './status';
export * from './type';
