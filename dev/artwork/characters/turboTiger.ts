import type { LibraryCharacter } from '../character';

export const turboTiger: LibraryCharacter = {
  id: 'turbo-tiger',
  title: 'Turbo Tiger',
  tags: ['animals', 'sport'],
  model: 'classic',
  palette: {
    abcd: ['#ffbb4d', '#fa9429', '#db6c22', '#a84a22'],
    efg: ['#fffcf2', '#f3e4cf', '#d1b9a3'],
    k: ['#2a1c26'],
    m: ['#47292b'],
    p: ['#f27f8f'],
    hijl: ['#4fdcd0', '#25b0b8', '#1b7f9c', '#1a5578'],
    w: ['#ffffff'],
    y: ['#ffe452'],
  },
  base: {
    head: `
      cmbbmbbb bbammabb cmmbbmmc
      cmbabbab baammaab cbbbbbbc
      cbbabbbb bbaaaabb mmbbbbmm
      mmmbbbbb bbeaaebb ccbbbbcc
      dcbbbbmm mbkaakbm mmcbbcmm
      mmmbbbbe eekaakee dccbbccd
      ddccbfee feeppeef mmdccdmm
      dddccgff gfeeeefg ddcddcdd

      cmmbbmmc dddddddd
      cbbbbbbc dddddddd
      mmbaabmm dddddddd
      bbaaaabb dddddddd
      bbmmmmbb gggggggg
      bbaaaabb gffffffg
      baammaab gffffffg
      bbammabb gffeeffg`,
    body: `
      cccc ibfeefbi ibbbbbbi
      mmmm iwfeefwi iwwwwwwi
      jiij ihwwwwhi jiiiiiij
      jiij ihhhhhhi jiwwwwij
      jyyj iiwwwwii jiiiiwij
      jyyj iiiiiwii jiiiwiij
      jyyj iiiiwiii jiiwiiij
      jyyj jiiwiiij jiiwiiij
      jyyj jiiwiiij jiiiiiij
      ljjl jjiiiijj ljjjjjjl
      w
      jyyj ihhiihhi jiijjiij

      iwbffbwi llllllll`,
    rightArm: `
      baab
      mmab bamm bbbb mmbb
      cbbb bbab ffff cbbb
      cbmm mmbb ffff cbmm
      cbbb baab ffff cbbc
      mmbb bbmm ffff mmbc
      cbab bbab ffff cbbc
      cbmm mmbb gggg ccmm
      cbbc
      cbbc
      feef
      gffg fmfm gggg gffg

      baab gffg
      mmab fppf
      baab fppf
      bbab gffg`,
    rightLeg: `
      jyyj ihij jiij
      jyyj ihij jiij
      jyyj ihij jiij
      ljjl jiij ljjl
      dccd
      mmbb bamm cbbc
      cbbb baab cbmm
      cbmm mmbb cbbc
      w
      jiij iwwi jiij
      jiyy hwwh jiij
      f

      jjjj llll
      jjjj yyyy`,
  },
  outer: {
    head: `
      .....mmc cc....cc ........
      ......cc ec....ce ........
      .
      .
      .
      .......f ........ ........
      .....fee ...pp... ........
      ......ff ..eeee.. ........

      .
      .
      .
      .
      .
      mm....mm ........
      mm....mm ........
      cc....cc ........`,
    body: `
      .... .w....w. .w....w.
      .... .hw..wh. ........
      .
      .
      .
      .
      .
      .
      .
      jyyj ihiiiihi jiibbiij
      .... ........ ...mm...
      .... ........ ...bb...

      .w....w. ........`,
    rightArm: `
      .
      .
      .
      .
      .
      .
      .
      .
      w
      jiij ihhi jiij`,
    rightLeg: `
      jyyj ihij jjjj miij
      jyyj ihij jjjj biij
      jyyj ihij jjjj mbij
      ljjl jiij llll lmel
      w
      .
      .
      .
      .
      yyyi iwwi yyyy
      jiyy hwwh jiij
      w`,
  },
};
