export const cs = {
  way: {
    N: '{{distance}} na sever',
    NE: '{{distance}} na severovýchod',
    E: '{{distance}} na východ',
    SE: '{{distance}} na jihovýchod',
    S: '{{distance}} na jih',
    SW: '{{distance}} na jihozápad',
    W: '{{distance}} na západ',
    NW: '{{distance}} na severozápad',
  },
};
