import type { LibraryCharacter } from '../character';

export const neonDj: LibraryCharacter = {
  id: 'neon-dj',
  title: 'Neon DJ',
  tags: ['sci-fi', 'streetwear'],
  model: 'slim',
  palette: {
    1234: ['#ffa3d7', '#ff5cb4', '#cf349f', '#8a2a8f'],
    stur: ['#f3c49e', '#e0a681', '#bd7f68', '#f08f8a'],
    abcd: ['#504a78', '#383358', '#272340', '#18152a'],
    xyz: ['#c4fffb', '#3deaf0', '#1b9fc9'],
    f: ['#f6ff66'],
    w: ['#ffffff'],
    v: ['#cfd3ea'],
    k: ['#1a1228'],
  },
  base: {
    head: `
      33222222 22122122 32222223
      32212122 21121221 32122123
      33222223 2212232s 22212212
      43323233 232sssss 33222323
      4433334t 3kksskkt 43323334
      z4433tts twzsszwt 4z4334z4
      yz44utss rwyssywr zyz44zyz
      uyzuutts tsssssst uuyzzyuu

      33233233 uuuuuuuu
      32222223 uuuuuuuu
      22122122 uuuuuuuu
      21211212 uuuuuuuu
      21122112 uttttttu
      21211212 uttttttu
      22122122 tttttttt
      21222212 tttttttt`,
    body: `
      cccc cbuttubc cccccccc
      cccc cbtddtbc cccccccc
      cccc cwsssswc cccccccc
      cccc cwwwwwwc cccccccc
      cccc cw2ww2wc cccccccc
      cccc cvw22wvc cccccccc
      cccc cvvvvvvc cccccccc
      uuuu utsssstu uuuuuuuu
      uuuu tssstsst uttttttu
      dddd dcdffdcd dddddddd
      cbbc baabbaab cbbbbbbc
      cbbc bbbccbbb cbbccbbc

      bbuttubb cccccccc`,
    rightArm: `
      baab bab bab
      cbbc bab bab
      cbbc bbb bbb
      cccc ccc ccc
      cccc ccc ccc
      cbbc cbb cbb
      cbbc bab bab
      cccc ccc ccc
      uttu tst tst
      dccd cfc cfc
      tsst dcd tsst dcd
      tsst sts sts

      bab ttt`,
    rightLeg: `
      cbbc baab cbbc
      cybc babb cbbc
      cybc bbbc cbbc
      cybc tsst cbbc
      czcc cutc dccd
      cybc baab cbbc
      cybc bbab cbbc
      dzcd cbbc dccd
      d
      vwwv
      v22w wwww v22v
      y

      cccc zzzz
      cccc yyyy`,
  },
  outer: {
    head: `
      .2.bb.2. 21122.2. .2.22.2.
      3..cc..2 1221.... 3.1..1.3
      ...bb..2 223..... .2....2.
      ..cyyc.3 3....... ..3..3..
      .cyxfyc. ........ ........
      .cyffyc. ........ ........
      ..cyyc.. ........ ........
      .....ccc ........ ........ ........

      ..2..2.. ........
      .2.11.2. ........
      .
      baayyaab ........
      cbbzzbbc ........
      .21..12. ........
      21122112 ........
      12211221 ........`,
    body: `
      baab yb....by yxxyyxxy
      cbbc ay....ya baaaaaab
      cbbc by....yb bb2bb2bb
      cbbc by....yb b212212b
      cbbc bz....zb b322223b
      3223 2z....z2 cb3223bc
      dccd cz....zc ccb33bcc
      zyyz yy....yy zyyyyyyz

      yxxyyxxy ........
      ay....ya ........
      ay....ya ........
      yy....yy ........`,
    rightArm: `
      yxxy yxy yxy
      baab bab bab
      bffb abb bbbb bba
      cbbc bbc bbc
      2112 212 212
      3223 323 323
      cbbc bab bab
      zyyz yxy yxy

      aab ...`,
    rightLeg: `
      .
      .... 2... .... ....
      baab .2.. .... ....
      bffb ..22 .... ....
      cbbc .... .... ....
      .
      .
      .
      2112 2ww2 3223
      vwww wvvw vwwv
      .... wwww ....
      zyyx xxxx zyyz`,
  },
};
