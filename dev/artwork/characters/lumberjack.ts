import type { Character } from '../character';

export const lumberjack: Character = {
  model: 'classic',
  palette: {
    123: ['#a8663a', '#834628', '#5a2f22'],
    stu: ['#f2c29b', '#dea57e', '#bb7d62'],
    abcd: ['#e8574a', '#b93638', '#7a2532', '#421d2b'],
    w: ['#ffffff'],
    k: ['#2d4058'],
    mno: ['#5a7cab', '#425e8c', '#2f4168'],
    efg: ['#5c9c72', '#3f7a5c', '#2b5747'],
    hij: ['#c79552', '#93622f', '#4d3324'],
    y: ['#ffd45e'],
  },
  base: {
    head: `
      f
      f
      32222222 2ssssss2 32222223
      3222t22s s22ss22s 32222223
      332tu2ss swksskws 33222233
      3332t22t 2ssttss2 33322333
      uuu32212 21122112 uuuuuuuu
      uuu33222 221uu122 uttttttu

      ffffffff uuuuuuuu
      ffffffff uuuuuuuu
      ffffffff uuuuuuuu
      ffffffff uuuuuuuu
      ffffffff 33333333
      ffffffff 33333333
      ffffffff 22222222
      ffffffff 22222222`,
    body: `
      bbbb bhawwahb bhabbahb
      bccb bhcbbchb bhcccchb
      cddc chdbbdhc cchddhcc
      abba ahbyybha abbhhbba
      abba ahbbbbha abbhhbba
      cddc cidccdic cdiddidc
      bccb bicyycib bciccicb
      abba aybbbbya aibbbbia
      jjjj jjjyyjjj jjjjjjjj
      onno nmmnnmmn onnnnnno
      onno nmmnnmmn ononnono
      onno nnnoonnn onnnnnno

      bhbttbhb nnnnnnnn`,
    rightArm: `
      abba
      bccb
      cddc
      abba
      abba
      cddc
      a
      uttu
      tsst
      tsst
      tsst
      uttu

      abba tttt
      bccb uuuu`,
    rightLeg: `
      onno nmmn onno
      onno nmmn onno
      onno nmnn onno
      onno
      nmmn
      onno nmmn onno
      onno
      m
      ihhi
      ihhi hjjh ihhi
      ihhh hhhh ihhi
      j

      nnnn jjjj`,
  },
  outer: {
    head: `
      feefefef feeffeef efeffefe
      gfgfgfgf gfgfgfgf gfgfgfgf
      gggg.... ........ gggggggg
      .
      .
      .......2 2......2 ........
      ......21 12111121 ........
      .....322 212..212 ........

      gffeeffg ........
      ffeeeeff ........
      feeffeef ........
      fefeefef ........
      fefeefef ........
      feeffeef 3......3
      ffeeeeff 3......3
      gffeeffg 32222223`,
  },
};
