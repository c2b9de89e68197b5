import type { LibraryCharacter } from '../character';

export const strawberryMilk: LibraryCharacter = {
  id: 'strawberry-milk',
  title: 'Strawberry Milk',
  tags: ['food', 'cute', 'streetwear'],
  model: 'slim',
  palette: {
    1234: ['#ffe0ea', '#ffb5cf', '#f286b0', '#c95f96'],
    stur: ['#fff0e0', '#fad5c0', '#e3ad9e', '#ffb0b0'],
    abcd: ['#ff8080', '#f24d61', '#c9304f', '#922346'],
    efg: ['#ffffff', '#fbeaf0', '#e3c3d6'],
    mno: ['#9fe070', '#58b356', '#357f4c'],
    w: ['#ffffff'],
    k: ['#4a2140'],
    xy: ['#b82f5c', '#ff7fa0'],
    z: ['#fff0a0'],
  },
  base: {
    head: `
      33222322 22122122 33222233
      32232232 21211212 32322323
      32122122 21122112 22122122
      32212213 1221s212 21222212
      3322322t 2kksskk2 32233223
      433232ts twxssxwt 33233233
      43323tss rwyssywr 43233234
      44334uts tsssssst 43344334

      33233233 44444444
      32133123 44444444
      21233212 uuuuuuuu
      21122112 uuuuuuuu
      21211212 uttttttu
      22111122 uttttttu
      21211212 tttttttt
      22122122 tttttttt`,
    body: `
      ffff ffuttuff ffffffff
      gffg fbeeeebf fbeeeebf
      gffg fbeeeebf ffbeebff
      gffg fzaaaazf fffbbfff
      gffg fbabbabf ffbffbff
      gffg fbzbbzbf fbffffbf
      cbbc bbbbbbbb cbbbbbbc
      dccd cccccccc dccccccd
      cbbc baabbaab cbbbbbbc
      cbbc bbabbabb cbbbbbbc
      b
      b

      fbfuufbf cccccccc`,
    rightArm: `
      feef fef fef
      feef eef eef
      2112 212 212
      feef eef eef
      gffg fef fef
      2112 212 212
      feef eef eef
      gffg fef fef
      3223 323 323
      gffg fgf fgf
      tsst sst sst
      utts tst tst

      fef ttt`,
    rightLeg: `
      c
      c
      uttu
      tsst
      tsst
      2112
      feef
      feef
      gffg feef gffg
      gffg fbbf gffg
      cbbc beeb cbbc
      dddd cbbc dddd

      cccc dddd`,
  },
  outer: {
    head: `
      cbzbbabz bazbnmnb cbzbbzbc
      dccczcbb cbbbbnzc dcczzccd
      .21..12. 121..... .21..12.
      212..212 21.....1 212..212
      1213..21 1......2 121..121
      2123..32 2......2 232..232
      3232...3 3......3 32....23
      .34..... ........ 43....34

      cbbzzbbc ........
      bzbbbbzb ........
      bbbnmbzb ........
      zbnmonbb ........
      bamomnab ........
      bzanmabz ........
      baaamnab ........
      bazanmab ........`,
    body: `
      .... 21.mm.12 21....12
      .... 12n..n21 12....21
      .... 2......2 23....32
      .... 3......3 3......3
      .
      .
      .... ........ ..e..e..
      .... ........ ..eeee..
      cbzb bazbbzab cbfbbfbc
      bbab zbabbabz bzfbbfzb
      zbbb babzzbab bbabbabb
      bbzb bzbbbbzb zbbzzbbz

      2......2 ........
      2......2 ........
      2......2 ........
      21....12 ........`,
    rightArm: `
      .
      .
      .
      .
      .
      .
      feef eee eee
      feef fef fef
      2112 212 212`,
    rightLeg: `
      cbbc bbcz .... czbc
      mnmn nmnm .... nono
      e.e. .e.e .... f.f.
      .
      .
      e.e. .bb. e.e. .e.e`,
  },
};
