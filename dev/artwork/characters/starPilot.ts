import type { LibraryCharacter } from '../character';

export const starPilot: LibraryCharacter = {
  id: 'star-pilot',
  title: 'Star Pilot',
  tags: ['sci-fi', 'jobs', 'adventure'],
  model: 'classic',
  palette: {
    abcd: ['#ffffff', '#e2e8f4', '#b7c0da', '#8690b4'],
    efg: ['#ffad4d', '#f77f26', '#c4541f'],
    stu: ['#b97a50', '#a06444', '#7d4935'],
    12: ['#33212a', '#1e151f'],
    w: ['#ffffff'],
    k: ['#1c1626'],
    mno: ['#565d80', '#3a3e5e', '#272943'],
    xy: ['#a5f3ff', '#3fb8e8'],
    r: ['#ef4a55'],
    z: ['#7ded8a'],
    j: ['#5c3422'],
  },
  base: {
    head: `
      22121212 12122121 22122122
      21121121 21111112 21211212
      21211211 12111121 22111122
      2211211t 1ssssss1 21211212
      2221tuts swksskws 22122122
      2221uuts swjssjws 22222222
      222uttts tssuusst uuuuuuuu
      nnnnnnnn uttssttu nnnnnnnn

      22122122 nnnnnnnn
      21211212 nnnnnnnn
      12111121 nnnnnnnn
      21122112 nnnnnnnn`,
    body: `
      cccc cmmnnmmc cccccccc
      cbbc baabbaab cbbbbbbc
      cbbc baaaaaab bbbbbbbb
      cbbc bbbbbbbb bbbbbbbb
      cbbc bbbbbbbb bbbbbbbb
      dccd cbbbbbbc cccccccc
      dccd cbbbbbbc cccccccc
      cbbc bccccccb cbbbbbbc
      nnnn nmmeemmn nnnnnnnn
      cbbc baabbaab cbbbbbbc
      cbbc bbabbabb cbabbabc
      dccd cbbccbbc dccccccd

      bbmmmmbb cccccccc`,
    rightArm: `
      feef
      baab
      byxb baab bbbb baab
      cyyc bbab cccc cbbc
      cbbc
      dmmd
      baab
      bbab
      gffg
      cbbc
      nmmn
      onno

      feef oooo`,
    rightLeg: `
      cbbc baab cbbc
      cffc baab cbbc
      cffc bbab cbbc
      cggc cbbc cccc
      dmmd
      cbbc
      cbbc baab cbbc
      cbbc
      gffg
      cbbc baab cbbc
      dccd
      n

      bbbb oooo
      bbbb mmmm`,
  },
  outer: {
    head: `
      cbbaaaab baaffaab cbbffbbc
      cbaaabby yxxyyyyy cbaffabc
      cbbccbyx x......y cbbffbbc
      cbcefcy. ........ cbbggbbc
      cbcfgcy. ........ cmmmmmmc
      ccbccby. ........ cmnmmnmc
      dccbbbby y......y dccccccd
      mmmdccbb cbbaabbc mnnmmnnm

      cbbffbbc mmmmmmmm
      bbaffabb m......m
      baaeeaab m......m
      baaeeaab m......m
      baaeeaab m......m
      baaeeaab m......m
      baaeeaab m......m
      bbaeeabb cccccccc`,
    body: `
      .... .f....f. .mmmmmm.
      .... .f....f. mbaamaab
      .... .mmmmmm. mbaamaab
      .... .mxynrm. mfeemeef
      .... .myynzm. mbaamaab
      .... .nnnnnn. mcbbmbbc
      .... .g..d.g. mcbbmbbc
      ...d ...dd... ndccnccd
      .... dddd.... .oy..yo.

      .f....f. ........`,
    rightArm: `
      efef feef ffff feef
      gffg
      .
      .
      .
      .
      .
      .... mzxm .... ....
      baab nmmn bbbb baab

      feef ....
      eaae ....`,
    rightLeg: `
      .
      .
      .
      .... .ee. .... ....
      ...f feef .... ....
      .... .gg. .... ....
      .
      .
      feef
      .
      cbbb baab cbbc
      nmmn`,
  },
};
