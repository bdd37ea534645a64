// Theme tokens: the only place that holds a color or a size.
export * from './colors';
export * from './layout';
export * from './status';
export * from './textScale';
export * from './type';
