import type { LibraryCharacter } from '../character';

export const jadeDragon: LibraryCharacter = {
  id: 'jade-dragon',
  title: 'Jade Dragon',
  tags: ['fantasy', 'animals'],
  model: 'classic',
  palette: {
    abcd: ['#6fe3b0', '#33b893', '#1f8a80', '#185c66'],
    efg: ['#fff2b8', '#f5d27a', '#cf9c4f'],
    mno: ['#ff8a5c', '#e8504a', '#a82f4a'],
    k: ['#14202e'],
    x: ['#ffe14d'],
    w: ['#ffffff'],
  },
  base: {
    head: `
      cbcbbcbb bbabbabb cbcbbcbc
      bcbbabba baabbaab bcbbbbcb
      cbcbbbbb bccbbccb cbcbbcbc
      dcbcbbbb bwkaakwb ccbccbcc
      cdcbcbbb bxkaakxb dccbbccd
      dcdcbbba baaaaaab cdccccdc
      ddcdccbb cbbbbbbc dcdccdcd
      dddcgffg gffeeffg ddcddcdd

      cbcbbcbc dddddddd
      bcbbbbcb dddddddd
      cbabbabc dddddddd
      babbbbab gggggggg
      bbabbabb gffffffg
      babaabab gffffffg
      bbaaaabb gffffffg
      baabbaab gffeeffg`,
    body: `
      cccc cgffffgc cccccccc
      cbcc bfeeeefb cbcbbcbc
      bcbc bgffffgb bcbccbcb
      cbcb afeeeefa cbcbbcbc
      bcbc bgffffgb bcbccbcb
      cbcb bfeeeefb cbcbbcbc
      dcbc bgffffgb ccbccbcc
      cdcb cfeeeefc dccbbccd
      dcdc cbgffgbc cdccccdc
      cdcc bcfeefcb dcdccdcd
      dcdc cbgffgbc cdcddcdc
      dddd dccggccd dddddddd

      cbbffbbc dddddddd`,
    rightArm: `
      baab
      abab
      bcbb
      cbcb
      bcbc
      bbab
      cbcb
      bcbc
      cdcb
      dccd
      cbbc
      eded

      baab dddd`,
    rightLeg: `
      cbcb
      bcba baab bcbc
      cbab abab cbcb
      bcbb babb ccbc
      cbcb
      dcdc
      cdcc cbbc cdcd
      dcbc bcbb dcdc
      cdcb
      dccd
      cbbb baab cbbc
      dddd ecec dddd

      cccc dddd
      cccc dggd`,
  },
  outer: {
    head: `
      .effg... ef.mm.fe ...nn...
      effg.... ...nn... ...mm...
      fg...... ........ ...oo...
      ...mn... ........ ...nn...
      ..mnno.. ........ ...mm...
      ...no... ........ ...oo...
      ........ .acaaca. ...nn...
      ........ .wffffw. ...oo...

      ...nn... ........
      ee.mm.ee ........
      ff.oo.ff ........
      ff.nn.ff ........
      gg.mm.gg ........
      ...oo... ........
      gg.nn.gg ........
      ee.mm.ee ........`,
    body: `
      .... ........ e..nn..e
      d... ........ dd.mm.dd
      m... ........ mmdoodmm
      m... ........ mdmddmdm
      n... ........ ndmddmdn
      n... ........ ndnddndn
      o... ........ odn..ndo
      .... ........ o.obbo.o
      .... ........ ..bmmb..
      .... ........ ..bnnb..
      .... ........ ..cmmc..
      .... ........ ..cnnc..`,
    rightArm: `
      abba
      c.bc
      .
      .
      .
      m... .... .... ...m
      nm.. .... .... ...n
      on.. .... .... ...o
      feef fnef feef gffg

      .bb. ....
      mab. ....
      nba. ....
      .bb. ....`,
    rightLeg: `
      .... .... .... mc..
      .... .... .... nc..
      .... .... .... mc..
      .... .ef. .... bd..
      .... .fg. .... c...
      .... .... .... nm..
      .... .... .... mn..
      .... .... .... o...`,
  },
};
