import type { LibraryCharacter } from '../character';

export const sprinkleCone: LibraryCharacter = {
  id: 'sprinkle-cone',
  title: 'Sprinkle Cone',
  tags: ['food', 'cute'],
  model: 'classic',
  palette: {
    abcd: ['#ffe3ee', '#ffc2da', '#f59ac1', '#d672a5'],
    efgh: ['#ffdc9a', '#efb86b', '#cc8c48', '#9c6236'],
    ijl: ['#8a5238', '#633627', '#42231f'],
    pqo: ['#c8fbe4', '#8fe8c6', '#58c0a8'],
    mn: ['#ff4d5e', '#bd2440'],
    w: ['#ffffff'],
    v: ['#f1e6e6'],
    k: ['#2b1a22'],
    y: ['#ffe14d'],
    x: ['#5cc8ff'],
    r: ['#ff7fa6'],
  },
  base: {
    head: `
      cbbbabba aawaawaa cbbaabbc
      cbrbbbab baaaaaab cbbrrbbc
      cbbabbbb baabbaab cbbaabbc
      cbbbbabb aakaakaa cbbaabbc
      ccbarbbb aakaakaa crbbbbrc
      dcbbbbba rraaaarr ccbbbbcc
      dccbabbb baannaab dccbbccd
      ddcccccb cbbaabbc ddccccdd

      ccbbbbcc dddddddd
      cbbaabbc dddddddd
      brabbarb dddddddd
      bbaaaabb dddddddd
      baawwaab cccccccc
      baaaaaab cccccccc
      bbarrabb cccccccc
      baaaaaab cccccccc`,
    body: `
      g
      feeg
      ffeg
      g
      feeg
      ffeg
      g
      feeg
      ffeg
      g
      feeg
      ffeg

      gggggggg hhhhhhhh`,
    rightArm: `
      qppq
      qppq
      oqqo
      g
      feeg
      ffeg
      g
      feeg
      ffeg
      g
      jiij
      ljjl

      pppp llll`,
    rightLeg: `
      g
      feeg
      ffeg
      g
      feeg
      fffg
      hggh
      gffh
      jiij
      jiij
      ljjl jiij ljjl
      l

      gggg llll`,
  },
  outer: {
    head: `
      jiyijiqi iiwiixij jiqiijyj
      jjijxijj jq.iij.j jxjijjij
      lj.jj..l j....... lj.jj.jl
      .l..l... ........ .l..j...
      ........ ........ ....l...
      .
      .
      vwwvwwvw w......w vwwvvwwv

      jjijjqij ........
      jyiwwiij ........
      iiwvvwxi ........
      qwvmmvwi ........
      iwvmnvwy ........
      ixwvvwii ........
      jiiwwqij ........
      iiyiiiij ........`,
    body: `
      pppq pppxxppp qppppppq
      qypq ppyppypp qpwqqwpq
      oqqo qppqppqp qq.qq.qo
      ..o. oq.qq.qo .o.qo..o
      .... .o.o...o ...o....

      pppppppp ........`,
    rightArm: `
      pppp ppwp pppp
      qypq pxpp qpyq
      qqxq qppy qqqq
      oqoq qoqo oqoq
      .o.. ..o. ....

      ppxp ....
      pwpp ....
      pppy ....
      qppq ....`,
    rightLeg: `
      .
      .
      .
      .
      .
      .
      .
      i..i .i.. i.i.
      iiji iiii ijii
      jyij iqij jixj
      jjqj jiiy jjjj`,
  },
};
