import type { LibraryCharacter } from '../character';

export const frostMage: LibraryCharacter = {
  id: 'frost-mage',
  title: 'Frost Mage',
  tags: ['fantasy'],
  model: 'slim',
  palette: {
    1234: ['#ffffff', '#dff1fb', '#aed0ee', '#7f9fd6'],
    stur: ['#b27b5e', '#99644b', '#784a3e', '#c47468'],
    abcd: ['#8fe0fa', '#54b4ec', '#3a82d0', '#2e56a3'],
    w: ['#ffffff'],
    k: ['#1c1a38'],
    xy: ['#2aa5e8', '#a8f5ff'],
    efg: ['#fdfeff', '#dfe8f7', '#b2c0e3'],
    mn: ['#27397a', '#1c2554'],
  },
  base: {
    head: `
      3
      32232232 23222232 32322323
      32122122 21122112 22122122
      32212213 21tsst12 21222212
      3322322t 2kksskk2 32233223
      433232ts twxssxwt 33233233
      43323tss rwyssywr 43233234
      44334uts tsssssst 43344334

      33222233 44444444
      32211223 44444444
      22133122 uuuuuuuu
      21233212 uuuuuuuu
      21133112 uttttttu
      21233212 uttttttu
      22133122 tttttttt
      21233212 tttttttt`,
    body: `
      cccc ccuttucc cccccccc
      cbbc bbaaaabb cbbbbbbc
      cbbc bbayyabb cbbbbbbc
      cbbc cbyaaybc cbbbbbbc
      dccd cbayyabc ccbbbbcc
      dccd dcbaabcd dccccccd
      dccd dcbaabcd dccccccd
      mmmm mmeyyemm mmmmmmmm
      cbbc cbeffebc cbbbbbbc
      cbbc bbeffebb cbbccbbc
      bbab baeffeab bbaccabb
      cbbb abeeeeba babccbab

      cbbuubbc cccccccc`,
    rightArm: `
      cccc ccc ccc
      cccc ccc ccc
      cbbc cbb cbb
      cbbc bab bab
      cbbc bab bab
      bbab bba bba
      baab aab aab
      aaya aya aya
      aaaa aaa aaa
      uuuu uuu uuu
      tsst sst sst
      xyyx yxy yxy

      bbb yyy`,
    rightLeg: `
      cbbb abee cbbc
      cbab bbef cbbc
      bbab baef bbab
      baab aaef baab
      aaba ayef abaa
      ayay yaef ayay
      g
      nmmn
      nmmn
      dccd
      dccd cbbc dccd
      n

      cccc nnnn
      cccc mmmm`,
  },
  outer: {
    head: `
      32122y1y 1y1yy1y1 32211223
      ccbbabaa abaxxaba ccbbbbcc
      21.12.21 112yy211 21.22.12
      .21...12 12....21 .21..12.
      32.....1 1......1 32.11.23
      3......2 2......2 .3.22.3.
      .3.....2 ........ 3..22..3
      43...... ........ .432234.

      32211223 ........
      22122122 ........
      21122112 ........
      12133121 ........
      21122112 ........
      12133121 ........
      21122112 ........
      1y1yy1y1 ........`,
    body: `
      feef eeeffeee feeeeeef
      gffg fefyyfef gfeffefg
      dddd gf.xx.fg dgfggfgd
      dddd d......d dccccccd
      mmmm d......d dycyycyd
      .... m......m dcyccycd
      .... ........ dycwwcyd
      .... ........ dcyccycd
      .... ........ dycyycyd
      .... ........ dccccccd
      .... ........ mdccccdm
      .... ........ mdcddcdm

      eeeeeeee ........`,
    rightArm: `
      feef eee eee
      efef fef fef
      gfdg dgf dgf
      dccd dcd dcd
      .dm. .m. .m.
      .
      .
      .
      feef efe efe
      g.fg .g. .g.

      eee ...`,
    rightLeg: `
      .... .... .... dcdm
      .... .... .... dcdm
      .... .... .... cdcd
      .b.. .... .... bcbc
      abya ay.. .... abab
      efef efe. .... fefe
      .
      .
      feef
      .... .yy. .... ....`,
  },
};
