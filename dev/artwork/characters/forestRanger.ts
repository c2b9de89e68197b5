import type { LibraryCharacter } from '../character';

export const forestRanger: LibraryCharacter = {
  id: 'forest-ranger',
  title: 'Forest Ranger',
  tags: ['fantasy', 'adventure'],
  model: 'slim',
  palette: {
    abcd: ['#93cf68', '#62ab58', '#428552', '#2e5f48'],
    1234: ['#fff6cf', '#f0dc9a', '#cfb070', '#9a7a55'],
    stur: ['#e6b48a', '#cf9872', '#ab745a', '#dd9078'],
    w: ['#ffffff'],
    k: ['#30202a'],
    xy: ['#6a3fa8', '#b48cf0'],
    efgh: ['#c99459', '#9f6a3f', '#744730', '#4b2e27'],
    ij: ['#f3e9cc', '#cbbb98'],
    z: ['#ffd95e'],
    m: ['#e8534a'],
  },
  base: {
    head: `
      33222212 22133122 33222233
      32211222 11222211 32211223
      32122122 21221212 22122122
      32212213 2123ss12 21222212
      3322s22t 2kksskk2 32233223
      4332tsts twxssxwt 33222233
      43323tss rwyssywr 43322334
      44334uts tsssssst 44333344

      33322333 44444444
      32222223 44444444
      22133122 uuuuuuuu
      21233212 uuuuuuuu
      12133121 uttttttu
      21133112 uttttttu
      21233212 tttttttt
      22133122 tttttttt`,
    body: `
      jjjj jjuttujj jjjjjjjj
      gffg fiittiif gffffffg
      gffg feejjeef gfeffefg
      gffg feeggeef gfeffefg
      gffg ffeiieff gffffffg
      hggh gffggffg gffffffg
      hggh gffiiffg hggggggh
      hhhh hhhzzhhh hhhhhhhh
      cbbc babccbab cbbbbbbc
      cbbc babccbab cbabbabc
      dccd cbbddbbc cbbbbbbc
      dddd dccddccd dccccccd

      jjjuujjj hhhhhhhh`,
    rightArm: `
      jiij iii iii
      jiij iii iii
      jiij iij iij
      jiij jij jij
      jjjj jjj jjj
      tsst sst sst
      tsst sst sst
      gffg fef fef
      gffg fef fef
      hggh ggg ggg
      tsst sgs sgs
      utts tst tst

      iii ttt`,
    rightLeg: `
      dccd cbbd dccd
      hggh
      hggh gffg hggh
      hggh gfgg hggh
      hggh
      h
      gffg
      gffg fief gffg
      gffg feif gffg
      gffg fief gffg
      gfff feef gffg
      h

      hhhh hhhh`,
  },
  outer: {
    head: `
      dccbbbab bbaaaabb dcbbbbcd
      ccbbabba aa.1.2aa ccbaabcc
      dcbbbba. a121...a cbbaabbc
      dccbbba. 12.....1 dcbbbbcd
      dcbsbba. 2....... dccbbccd
      ddctsb.. ........ ddcbbcdd
      ddccbba. .......2 ddccccdd
      dddcccbb b.....21 dddccddd

      dccbbccd dddddddd
      ccbbbbcc dddddddd
      cbbaabbc d......d
      cbbaabbc d......d
      cbabbabc c......c
      bbabbabb c......c
      bbbaabbb c......c
      baaaaaab b......b`,
    body: `
      baab abbzzb12 bmimaabb
      cbbc bbc..c21 cimibbbc
      dccd ch....32 cbgfgbbc
      .... ..h...21 cbgefbac
      .... ...h..32 dcbgefbc
      .... ....z.zz dcbhzzcd
      .... .....h.2 dcbcgefd
      .... ........ dccbgffd
      .fe. fe...... dcbcchhd
      .gf. gz...... dcbccbcd
      .... ........ ddcbbcdd
      .... ........ ddccccdd

      bbbbbbbb ........
      ab....ba ........
      ab....ba ........
      abb...12 ........`,
    rightArm: `
      baab bab bab
      cbbb bba bba
      dcbc cbc cbc
      .d.d .d. .d.
      .
      .
      feef efe efe
      gzfg fif fif
      gffg gfg gfg

      aab ...`,
    rightLeg: `
      cbbc bab. .... cdcd
      dcbd cb.. .... dcdd
      .dc. d... .... d.d.
      .
      .
      .
      feef
      g.gf g..g g.gf gffg`,
  },
};
