/** Values of the `boxShadow` style. */
export const lightShadows = {
  card: '0 1px 2px rgba(15, 23, 42, 0.06), 0 2px 8px rgba(15, 23, 42, 0.06)',
  primary: '0 8px 20px rgba(37, 99, 235, 0.25)',
  bar: '0 -2px 8px rgba(15, 23, 42, 0.05)',
};

export const darkShadows: typeof lightShadows = {
  card: '0 1px 2px rgba(0, 0, 0, 0.4)',
  primary: '0 8px 20px rgba(0, 0, 0, 0.4)',
  bar: '0 -2px 8px rgba(0, 0, 0, 0.3)',
};
