import type { LibraryCharacter } from '../character';

export const paintSplash: LibraryCharacter = {
  id: 'paint-splash',
  title: 'Paint Splash',
  tags: ['jobs', 'streetwear'],
  model: 'slim',
  palette: {
    1234: ['#4f5f94', '#363f6b', '#262a4d', '#191a33'],
    stur: ['#fadcb8', '#ebc09a', '#cc9a7c', '#f5a08f'],
    abcd: ['#ffab5c', '#ff8126', '#d95f1e', '#a3431f'],
    efg: ['#fffdf5', '#f0e8d6', '#cbbfae'],
    w: ['#ffffff'],
    k: ['#1f1826'],
    xy: ['#4a2e2a', '#8a5a3c'],
    p: ['#ff5c9e'],
    z: ['#ffd93b'],
    h: ['#3cc8f0'],
    i: ['#6fd65c'],
    mno: ['#3f9c84', '#2b7868', '#1f564f'],
  },
  base: {
    head: `
      33223222 22122122 33222233
      32232232 21222212 32322323
      32122122 21122112 22122122
      32212213 2212s322 21222212
      3322322t 3kksskk3 32233223
      433232ts twxssxwt 33233233
      4p3pptss rwysswyh p3pppp3p
      uuuuuuts tsssssst uttttttu

      33233233 uuuuuuuu
      32222223 uuuuuuuu
      22122122 uuuuuuuu
      21211212 uuuuuuuu
      21122112 uttttttu
      22111122 uttttttu
      21211212 tttttttt
      22122122 tttttttt`,
    body: `
      ffff ffuttuff ffffffff
      gffg feeeeeef gffffffg
      2222 11111111 22222222
      gffg feeeeeef gfeffefg
      2222 11111111 22222222
      gffg feeeeeef gfeffefg
      2222 11111111 22222222
      gffg feeeeeef gffffffg
      2222 11111111 22222222
      gffg
      3
      3

      fffuufff 33333333`,
    rightArm: `
      feef fee fee
      feef eee eee
      2112 111 111
      gfef fee fee
      2112 111 111
      gffg fef fef
      gggg ggg ggg
      uttu tst tst
      tsst sst sst
      tpst sps sps
      ppst spp spp
      uptp pst pst

      eee ppp`,
    leftArm: `
      feef fee fee
      feef eze eze
      2112 111 111
      gfef fee fee
      2112 111 111
      gffg fef fef
      gggg ggg ggg
      uttu tst tst
      tsst sst sst
      tsst hss hss
      thht hhs hhs
      hhtu thh thh

      eee hhh`,
    rightLeg: `
      3223
      3223
      3223
      3223 2112 3223
      3z23 2123 3223
      3223 21p3 32h3
      3223 2pp3 3223
      32i3 2123 3223
      1
      uttu tsst uttu
      cbbb beeb cbbc
      f

      3333 gggg`,
    leftLeg: `
      3223
      3223
      3223
      3223 2112 3223
      3223 3212 3p23
      3223 3212 3223
      3h23 3z12 3223
      3223 321i 3223
      1
      uttu tsst uttu
      cbbb beeb cbbc
      f

      3333 gggg`,
  },
  outer: {
    head: `
      cbbaabbb baaabbbc cbbbbbbc cbbbbbbc
      dccbbbcc cbbcc21. .2.12.2. .2.dcccd
      .dccd.12 21.....2 21..1.2. 2.1..1.2
      .2.1..22 2......2 .2.22.2.
      3.2..2.3 3......3 3.2..2.3
      33.3.33. ........ 3.3333.3
      pp4pp4p. ........ p4pppp4p

      dccbbc.. ........
      cbbbbbc. ........
      cbaabbbc ........
      baadbbbc ........
      baaabbbc ........
      baaaabbc ........
      bbaabbbc ........
      cbbbbbcc ........`,
    body: `
      .... ..n..n.. ..nnnn..
      .... ..n..n.. ........
      .... .mmmmmm. ........
      .... .nmpmmn. ........
      .... .nppmzn. ........
      .... .nmmmmn. ........
      .... .nhmzpn. ........
      onno nncmccnn onnmmnno
      ...o nmoooomn ..n..n..
      ...n zmnnnnmn ..o..o..
      ...n zznnnhmn ........
      ...o nmmmhhhn ........

      ..nnnn.. ........
      ..n..n.. ........
      ..n..n.. ........
      ..n..n.. ........`,
    rightArm: `
      .
      .
      .
      .
      .
      feef eee eee
      gffg fff fff`,
    rightLeg: `
      ...o nmim ....
      ...o nnmn ....
      .... oooo ....
      .
      .
      .
      .
      .
      gffg`,
    leftLeg: `
      .... mhmn o... ....
      .... nmnp o... ....
      .... oooo ....
      .
      .
      .
      .
      .
      gffg`,
  },
};
