export const en = {
  way: {
    N: '{{distance}} north',
    NE: '{{distance}} north-east',
    E: '{{distance}} east',
    SE: '{{distance}} south-east',
    S: '{{distance}} south',
    SW: '{{distance}} south-west',
    W: '{{distance}} west',
    NW: '{{distance}} north-west',
  },
};
