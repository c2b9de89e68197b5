import type { Character } from '../character';

export const rainyDay: Character = {
  model: 'slim',
  palette: {
    1234: ['#f29a55', '#d66f3a', '#a84a30', '#763029'],
    stur: ['#ffe2c9', '#f5c6a5', '#d99f85', '#f7a596'],
    abcd: ['#fff08f', '#ffd645', '#eeab2f', '#bd7a28'],
    w: ['#ffffff'],
    k: ['#35202a'],
    xy: ['#2b7f78', '#62c9ad'],
    mno: ['#5577b8', '#3c5490', '#2a3868'],
    efg: ['#f56a62', '#d1434b', '#962d42'],
  },
  base: {
    head: `
      33222222 22122122 32222223
      32212122 21121121 32122123
      32122122 21221212 22122122
      33222223 223ss322 22212212
      4332323t 3kksskk3 32232223
      433233ts twxssxwt 33232323
      44333tss rwyssywr 43333334
      4444uuts tsssssst 44344344

      33233233 44444444
      32222223 44444444
      22122122 uuuuuuuu
      21211212 uuuuuuuu
      21122112 uttttttu
      21211212 uttttttu
      22122122 tttttttt
      21222212 tttttttt`,
    body: `
      cccc bbuttubb cccccccc
      cbbc bbwwwwbb cbbbbbbc
      cbbc bbmmmmbb cbabbabc
      cbbc bbwwwwbb cbabbabc
      cbbc bbmmmmbb cbbbbbbc
      cbbc bbwwwwbb cbbbbbbc
      cbbc bbmmmmbb cbbbbbbc
      cbbc bbwwwwbb cbbbbbbc
      cccc bbmmmmbb cccccccc
      cccc bbwwwwbb cccccccc
      n
      n

      bbuttubb nnnnnnnn`,
    rightArm: `
      baab bab bab
      bbab bba bba
      cbbb bbb bbb
      cbbc cbb cbb
      ccbc bcc bcc
      bbab bab bab
      cbbb bbb bbb
      cbbc cbb cbb
      dccd dcc dcc
      uuuu uuu uuu
      tsst sst sst
      utts tst tst

      bab ttt`,
    rightLeg: `
      onno nmmn onno
      onno nmmn onno
      onno nmnn onno
      onno
      onno nmmn onno
      onno
      o
      feef
      feef fwef gffg
      gffg feef gffg
      gffe feef gffg
      g

      nnnn gggg
      nnnn kkkk`,
  },
  outer: {
    head: `
      cbbbaabb baaaaaab cbbbbbbc
      dccccccc cccccccc dccccccd
      cbbaaaab baaaaaab cbbaabbc
      .2..2.12 2......2 .2.11.2.
      3..3..23 ........ 3.2..2.3
      .3..3..3 ........ .3.33.3.

      ccbbbbcc ........
      cbbaabbc ........
      bbaaaabb ........
      baaaaaab ........
      baaaaaab ........
      bbaaaabb ........
      cbbaabbc ........
      cbbbbbbc ........`,
    body: `
      bbbb aab..baa baaaaaab
      cbbc bba..abb cbbaabbc
      cbbc bac..cab dcbbbbcd
      cbbc bbd..dbb bdccccdb
      cbbc bab..bab bbddddbb
      cbbc bbd..dbb cbbbbbbc
      cbbc cbb..bbc cbabbabc
      cbbc ddb..bdd cbabbabc
      cbbc bab..bab cbbbbbbc
      cbbc bbb..bbb cbbccbbc
      dccd cbc..cbc cbbccbbc
      dddd ccd..dcc dccddccd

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
      .
      baab aab aab
      cbbc cbc cbc`,
    rightLeg: `
      .
      .
      .
      .
      .
      .
      .
      e`,
  },
};
