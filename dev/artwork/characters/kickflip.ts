import type { LibraryCharacter } from '../character';

export const kickflip: LibraryCharacter = {
  id: 'kickflip',
  title: 'Kickflip',
  tags: ['streetwear', 'sport'],
  model: 'classic',
  palette: {
    abcd: ['#b99cff', '#9270ea', '#6d4fc4', '#4b3791'],
    efg: ['#ffc94d', '#f59f2e', '#c96f26'],
    123: ['#5c4038', '#3f2a2b', '#291b22'],
    stur: ['#e8b387', '#d1976d', '#ad7355', '#e08d76'],
    w: ['#ffffff'],
    v: ['#d5d8e8'],
    k: ['#24192a'],
    x: ['#7a4a2a'],
    mno: ['#4f5874', '#393f59', '#282b40'],
    hi: ['#5fe8cf', '#27ab9f'],
  },
  base: {
    head: `
      33222122 22122122 33222233
      32211222 12211221 32211223
      32222212 21222212 32222223
      32212222 2112t122 32122123
      3322222t 2ts2sst2 32222223
      3332t2ts swksskws 33222233
      u33uutss rwxssxwr 33333333
      uuuuutts tsssuust uttttttu

      33222233 uuuuuuuu
      32122123 uuuuuuuu
      22211222 uuuuuuuu
      21122112 uuuuuuuu
      22111122 uuuuuuuu
      21222212 uuuuuuuu
      12122121 tttttttt
      21211212 tttttttt`,
    body: `
      cccc cbduudbc cccccccc
      cbbc bbcddcbb cbbccbbc
      cbbc babbbbab cbbbbbbc
      cbbc baaaaaab cbabbabc
      vwwv wwwwwwww vwwwwwwv
      ihhi hhhhhhhh ihhhhhhi
      dcbc bbbbbbbb cbbbbbbc
      dccc cbbbbbbc cbbbbbbc
      cbbc cbbbbbbc cbabbabc
      dccd cbbbbbbc ccbbbbcc
      cdcd
      vwwv wwvwwvww vwwwwwwv

      cbbuubbc oooooooo`,
    rightArm: `
      baab
      bbab
      cbbb
      cbbc
      vwwv
      ihhi
      cbbb
      cbbc
      dccd
      cdcd
      tsst
      utts

      baab tttt`,
    rightLeg: `
      onno nmmn onno
      onno nmmn onno
      onno nmnn onno
      onno nvvn onno
      onno tsst onno
      onno nvtn onno
      onno nmmn onno
      onno
      mnmm
      vwwv
      ihhi hwwh ihhi
      w

      nnnn gggg
      nnnn ffff`,
    leftLeg: `
      onno nmmn onno
      onno nmmn onno
      onno nnmn onno
      onno
      onno nmmn onno
      onno nmnn onno
      onno nmmn onno
      onno
      mnmm
      vwwv
      ihhi hwwh ihhi
      w

      nnnn gggg
      nnnn ffff`,
  },
  outer: {
    head: `
      gffefefe feeeeeef gfeffefg
      gfgfefef efefehif gfgffgfg
      ggfgfgff 12.121.2 gfgffgfg
      2.21.12. 2.1....2 2.1221.2
      .3..2... ........ .3.22.3.

      gffeeffg ........
      ffeeeeff ........
      fefeefef ........
      feeffeef ........
      feeffeef ........
      fefeefef ........
      feeeeeef ........
      ffeeeeff ........`,
    body: `
      .... abc..cba cbbaabbc
      .... .bwccwb. dcgffgcd
      .... ..w..w.. .wfeefw.
      .... ..e..e.. ..fhhf..
      .... ........ ..ehie..
      .... ........ ..eihe..
      .... ........ ..fhhf..
      .... ..aaaa.. ..feef..
      .... .cbbbbc. .wfeefw.
      cbbc cdccccdc ..gffg..
      dcdc cdcddcdc dcdccdcd

      bbbbbbbb ........
      ab....ba ........
      ab....ba ........
      ab....ba ........`,
    rightArm: `
      .
      .
      .
      .
      .
      .
      babb
      cbab
      dccc`,
    rightLeg: `
      .
      mmmm .... .... ....
      nenn .... .... ....
      onno .... .... ....
      .
      .
      .
      .
      .
      ih.. .ww. ..hi iiii
      iwhh hhhh hhwi iiii
      vwww`,
  },
};
