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
    opq: ['#4fd1bd', '#2ba39c', '#1f737c'],
    r: ['#ff9078'],
  },
  base: {
    head: `
      cbbebbab beaaaaeb cbebbabc
      cebbbbeb bakaakab cbbbbebc
      dcbbebbb brkaakrb dcbbbbcd
      dccccccb cbbhhbbc dccccccd
      n
      gffg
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
      dccd
      baab
      bbab
      cbbc
      nmmn
      cbbc
      baab
      cbbc

      fwfw cccc`,
    rightLeg: `
      jiij
      jiij
      jiij
      jiij idij jiij
      jjij
      jiij idij jiij
      jiij idij jiij
      d
      w
      hggh gwwg hggh
      hggf fwwf hggh
      v

      jjjj vvvv
      jjjj hhhh`,
  },
  outer: {
    head: `
      .
      .
      .
      .
      mmnmmnmm mnmmmmnm mmnmmnmm
      gffgyyfg ffyyygff gfyyyyfg
      jiijjzij ijiziiji jijzzjij
      dcbbbbbb baaaaaab dcbbbbcd

      ........ dccccccd`,
    body: `
      .... .o.kk.o. ..oooo..
      .... .o....o. ........
      .... .oooooo. ........
      .... .ooowwo. ........
      .... .opoooo. ........
      .... .oooooo. ........
      .... .poooop. ........
      wwww wwwwwwww wwwvvwww
      .... poooooop ..w..w..
      .... poqqqqop ..v..v..
      .... poppppop ........
      .... poooooop ........

      .oooooo. ........
      .o....o. ........
      .o....o. ........
      .o....o. ........`,
    rightArm: `
      .
      .
      .
      gffg`,
    rightLeg: `
      .... pooo .... ....
      .... pooo .... ....
      .... qppp .... ....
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
