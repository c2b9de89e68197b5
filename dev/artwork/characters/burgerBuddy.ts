import type { LibraryCharacter } from '../character';

export const burgerBuddy: LibraryCharacter = {
  id: 'burger-buddy',
  title: 'Burger Buddy',
  tags: ['food'],
  model: 'classic',
  palette: {
    abcd: ['#ffcf7d', '#f0a64b', '#d17f36', '#a3592b'],
    e: ['#fff6dc'],
    mn: ['#9be04f', '#4fa83c'],
    fgh: ['#ff6a55', '#dd3b3b', '#a32638'],
    yz: ['#ffe552', '#f5b62e'],
    ij: ['#74402c', '#4d2923'],
    w: ['#ffffff'],
    v: ['#dfe0ec'],
    k: ['#2a1820'],
    opq: ['#5288d6', '#3a63ad', '#2b4380'],
    r: ['#ff9078'],
  },
  base: {
    head: `
      cbbebbab baeaaaab cbebbabc
      cebbbbeb bwkbbwkb cbbbbebc
      dccbcbbb rkkbbkkr dccccccd
      n
      gffg
      z
      ijii
      dccbcbbb cbbbbbbc dccccccd

      ccbbbbcc dddddddd
      cbebabbc dccccccd
      bbaaaebb dccccccd
      beaaaabb dccccccd
      bbaeaaeb dccccccd
      bbaaaabb dccccccd
      bebaaebb dccccccd
      bbaaaabb dddddddd`,
    body: `
      gggg ggvwwvgg gggggggg
      gwgw fwfwwfwf gvgvvgvg
      gwgw fwfwwfwf gvgvvgvg
      gwgw fwfwwfwf gwgwwgwg
      gwgw fwfwwfwf gwgwwgwg
      gwgw fwfwwfwf gwgwwgwg
      gvgv gwgwwgwg gwgwwgwg
      hvhv gvgvvgvg gvgvvgvg
      hvhv gvgvvgvg hvhvvhvh
      q
      qppq pooppoop qppppppq
      qppq pppppppp qppppppq

      gwgvvgwg qqqqqqqq`,
    rightArm: `
      fwfw
      fwfw
      gwgw
      gvgv
      cbbc
      baab
      bbab
      cbbc
      dccd
      v
      vwww
      vwwv

      fwfw vvvv`,
    rightLeg: `
      qppq
      qppq
      qppq poop qppq
      qppq popp qppq
      qqpq
      qppq poop qppq
      qppq
      o
      w
      hggh gwwg hggh
      hggf fwwf hggh
      v

      qqqq vvvv
      qqqq hhhh`,
  },
  outer: {
    head: `
      .
      .
      .
      mmnmmnmm mnmmmmnm mmnmmnmm
      n..m..n. m....... .n....n.
      yyyyyyyy yyyyyyyy yyyyyyyy
      ..z...y. .y...yz. ..z..z..`,
    body: `
      .... .o.yy.o. .o....o.
      .... .oy..yo. ..o..o..
      .... .oooooo. ...oo...
      .... .opypyo. ..p..p..
      .... .oyzyzo. .p....p.
      .... .ofggfo. ........
      .... .opggpo. ........
      pppp poooooop pppooppp
      .... poooooop ...pp...
      .... poqqqqop ..p..p..
      .... poppppop ........
      .... poooooop ........

      .o....o. ........`,
    rightArm: `
      .
      .
      .
      gffg
      .
      .
      .
      .
      w`,
    rightLeg: `
      .... pooo .... ....
      .... qppp .... ....
      .
      .
      .
      .
      .
      .
      .
      gffg f..f gggg gggg
      gygf .... .... ....
      w`,
  },
};
