import type { LibraryCharacter } from '../character';

export const cosmicTourist: LibraryCharacter = {
  id: 'cosmic-tourist',
  title: 'Cosmic Tourist',
  tags: ['sci-fi'],
  model: 'slim',
  palette: {
    abcd: ['#c8f77e', '#9ade5c', '#68b552', '#43854c'],
    k: ['#181430'],
    l: ['#3d3480'],
    w: ['#ffffff'],
    efg: ['#ff8a70', '#f25a62', '#bd3a5a'],
    y: ['#ffe866'],
    hij: ['#f7e7bd', '#dcc28f', '#ab8c66'],
    mn: ['#4a4e6b', '#2c2e47'],
    xo: ['#6fe3ff', '#2f9fe0'],
  },
  base: {
    head: `
      ccbbbbbb bbaaaabb cbbbbbbc
      cbcbabbb baaaaaab cbcbbcbc
      cbbabbbb bbabbabb cbbaabbc
      ccbbcbbb kkbbbbkk ccbbbbcc
      dcbbbbbb kwkbbwkk cbcbbcbc
      dccbbbbb blkbbklb dccbbccd
      ddccbbbb bbbaabbb dcdccdcd
      dddccccb cbbddbbc ddcddcdd

      ccbbbbcc dddddddd
      cbcbbcbc dddddddd
      cbbaabbc dddddddd
      bcabbacb dddddddd
      bbaaaabb dddddddd
      bbaccabb cccccccc
      baaaaaab cccccccc
      bbaaaabb cccccccc`,
    body: `
      ffff feccccef ffffffff
      gffg feebbeef gfwffwfg
      gwfg fwfeefwf fwywwywf
      wywg wywffwyw gfwffwfg
      gwfg fwfeefwf gffffffg
      gffg ffffffff cffwwffc
      gffw fffeefff ffwyywff
      gfwy wffwwffw gffwwffg
      gffw fcfeefcf gcffffcg
      gggg gffggffg gggggggg
      jiij ihhiihhi jiiiiiij
      jiij ihijjihi jiiiiiij

      ffecceff jjjjjjjj`,
    rightArm: `
      feef fef fef
      fwff ffw ffw
      wywf fwy fwy
      gwfg gfw gfw
      dccd cbc cbc
      cbbc bab bab
      cbbc bab bab
      cbcc bbb bbb
      cbbc cbb cbb
      oxxo xwx xwx
      cbbc bab bab
      dcdc bdb bdb

      fwe ccc`,
    rightLeg: `
      jiij ihhi jiij
      jiij ihij jiij
      jiij ihij jiij
      jiij
      dccd
      cbbc babc cbbc
      cbbc
      w
      oxxo
      hwwh
      hwwn nwwn hnnh
      n

      jjjj nnnn
      jjjj mmmm`,
  },
  outer: {
    head: `
      jiihihhh hihhhhih jihiihij
      oooxxxxx xxxxxxey oooxxooo
      jihhihhh hhihhihh jiihhiij
      ...c.... ........ ........
      ..cab... ........ ........
      ...c.... ........ ........

      jiiiiiij ........
      ihihhihi ........
      iihiihii ........
      ihhhhhhi ........
      hihhhhih ........
      ihihhihi ........
      hhhiihhh ........
      hihhhhih ........`,
    body: `
      .... .en..ne. .eennee.
      .... ..n..n.. ........
      .... ..n..n.. ........
      .... ..n..n.. ........
      .... .mmmmym. ........
      .... .mnxonm. ........
      .... .mnolnm. ........
      .
      .
      gffg fwe..ewf gffwwffg

      .eennee. ........
      .en..ne. ........
      .en..ne. ........
      .en..ne. ........`,
    rightArm: `
      .
      .
      .
      feef eef eef`,
    rightLeg: `
      .
      hhhh .... .... ....
      ijii .... .... ....
      ihhi hhhh ihhi`,
  },
};
