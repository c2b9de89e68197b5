import type { Character } from '../character';

export const greyFox: Character = {
  model: 'classic',
  palette: {
    abcd: ['#c3c9d4', '#9ba2b3', '#767c92', '#52566e'],
    efg: ['#ffffff', '#e9eaf0', '#c2c5d6'],
    mn: ['#3a3a4f', '#262636'],
    k: ['#191722'],
    xy: ['#ffc447', '#d9822b'],
    p: ['#e8a3ab'],
    hij: ['#ffa04d', '#ee7528', '#b8501f'],
    qrs: ['#5f9a78', '#427a61', '#2d584d'],
  },
  base: {
    head: `
      ccbbbbbb bbaaaabb cbbbbbbc
      cbbbabbb baabbaab cbabbabc
      cbbabbbb bbabbabb cbbaabbc
      ccbbbbbb bddbbddb ccbbbbcc
      dcbbbbbb bxkbbkxb cbcbbcbc
      dccbbbfe ebbaabbe dccbbccd
      ddccbfee eeekkeee dcdccdcd
      dddccgff gffeeffg ddcddcdd

      ccbbbbcc dddddddd
      cbbbbbbc dddddddd
      cbbaabbc dddddddd
      bbabbabb dddddddd
      bbaaaabb gggggggg
      bbaaaabb gffffffg
      baaaaaab gffffffg
      bbaaaabb gffeeffg`,
    body: `
      cccc cffffffc cccccccc
      cbbc bfeeeefb cbbbbbbc
      cbbc bfeeeefb cbabbabc
      cbbc bfeeeefb bbabbabb
      cbbc bfeeeefb cbbbbbbc
      cbbc cbfeefbc cbcbbcbc
      dcbc cbfeefbc cbbbbbbc
      dccc cbfeefbc ccbccbcc
      dccd cbgffgbc dccccccd
      dccd ccbggbcc dccccccd
      dccd cbbbbbbc ddccccdd
      dddd dccccccd dddddddd

      cbbffbbc dddddddd`,
    rightArm: `
      baab
      bbab
      cbbb
      cbbc
      bbab
      cbbc
      cbcc
      dcdc
      mdmd
      m
      nmmn
      n

      baab nnnn
      baab nppn
      baab nppn
      bbab nnnn`,
    rightLeg: `
      cbbc
      cbab
      cbbb
      cbbc
      ccbc
      cbbc
      dccd
      dcdc
      mdmd
      m
      nmmn
      nnnn gngn nnnn

      cccc nppn
      cccc nppn
      cccc nnnn
      cccc pnpn`,
  },
  outer: {
    head: `
      .....nmm mmc..cmm ........
      .....cdd dpb..bpd ........
      .
      .
      .
      ......fe e......e ........
      .....fe. ..ekke.. ........
      ........ ..gffg.. ........

      .
      .
      .
      .
      .
      nm....mn ........
      mm....mm ........
      mmc..cmm ........`,
    body: `
      ihhi ihhhhhhi ihhiihhi
      rrrr rjihhijr rrjiijrr
      srrs qrjiijrq rqqqqqqr
      srrs qr.jj.rq rqrrrrqr
      srrs qr....rq rrreerrr
      srrs ry....yr srfeefrs
      srrs qr....rq srgffgrs
      srrs ss....ss scbaabcs
      ssss rr....rr scbaabcs
      .... ........ .dcbbcd.
      .... ........ ..cbbc..
      .... ........ ..dccd..

      iiiiiiii ........`,
    rightArm: `
      rqqr
      srrs

      rqqr ....`,
  },
};
