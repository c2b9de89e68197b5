import type { LibraryCharacter } from '../character';

export const deepDiver: LibraryCharacter = {
  id: 'deep-diver',
  title: 'Deep Diver',
  tags: ['adventure', 'jobs'],
  model: 'classic',
  palette: {
    abcd: ['#ffe49a', '#eab24f', '#bf7d36', '#85502d'],
    efgh: ['#6fa9b8', '#4c8499', '#38617c', '#2a425e'],
    xyz: ['#d2fbff', '#6fd9e8', '#2a8fb0'],
    k: ['#152238'],
    l: ['#1c4866'],
    mn: ['#7a5138', '#4f3229'],
    rq: ['#ff7f6b', '#d94f55'],
    op: ['#69cc6e', '#33955c'],
    w: ['#ffffff'],
  },
  base: {
    head: `
      dccbbbbc cbbaabbc dccbbccd
      dcbbaabb bzzzzzzb dcbbbbcd
      ccbzzbbc zyxzzzll cbbddbbc
      cbzxylbc zxwzzwll cbdkkdbc
      cbzyllbc zzwzzwlk cbdkkdbc
      dcblkbcc zzzzlllk ccbddbcc
      ddcccccc cllllkkc dccccccd
      dddddddd dccccccd dddddddd

      dccbbccd dddddddd
      ccbbbbcc dddddddd
      cbbaabbc dddddddd
      cbaddabc dddddddd
      cbaddabc dddddddd
      cbaaaabc dddddddd
      cbbaabbc dddddddd
      ccbbbbcc dddddddd`,
    body: `
      g
      gffg
      gffg
      gffg gggggggg gffffffg
      gffg feeffeef gfeffefg
      gffg feffffef gffffffg
      hgfg gffeeffg gffffffg
      hggh gffffffg hggggggh
      n
      gffg feeffeef gffffffg
      gffg ffeffeff gfeffefg
      hggh gffggffg hggggggh

      gggggggg hhhhhhhh`,
    rightArm: `
      feef
      ffef
      gfff
      gffg
      hggh
      feef
      gfef
      gffg
      hggh
      c
      nmmn
      nnmn

      ffff nnnn`,
    rightLeg: `
      gffg
      gffg feef gffg
      gffg feff gffg
      hggh
      gffg mmmm gffg
      gffg nmmn gffg
      hggh
      gffg
      n
      dccd
      dccd
      n

      gggg nnnn
      gggg dddd`,
  },
  outer: {
    head: `
      ........ .baaaab. ........
      ...ab... ba....ab ........
      ..a..b.. a......a ...bb...
      .a....c. a......a ..b..b..
      .b....c. b......b ..c..c..
      ..b..c.. b......b ...cc...
      ...cc... cb....bc ...nn...
      cbcbcbcb dcbbbbcd cbcnncbc

      .
      .
      ...bb... ........
      ..baab.. ........
      ..baab.. ........
      ...cc... ........
      .
      .bbaabb. ........`,
    body: `
      cbbc baaaaaab cbbnnbbc
      dccd bdbbbbdb cabnnbac
      .... .cbddbc. babccbab
      .... ..cccc.. babccbab
      .... .m...rm. nnnnnnnn
      .... .m..rrr. babccbab
      .... .m..q.q. babccbab
      .... .m....m. cbcddcbc
      nmmn mmmbbmmm nddnnddn
      .cb. bc.cc.cb ........
      .dc. cd....dc ........

      bbbbbbbb ........`,
    rightArm: `
      baab
      cdbc
      .
      .
      .
      .
      .
      .
      baab
      dccd

      baab ....`,
    leftArm: `
      baab baob bopb baab
      cdbc cdpc cpoc cdbc
      .... ..o. .o.. ....
      .... .... .p.. ....
      .... .... ..o. ....
      .
      .
      .
      baab
      dccd

      baab ....
      baoo ....
      bopo ....
      baop ....`,
    rightLeg: `
      .
      .
      .
      .
      .
      .o.. .... .... ....
      .p.. .... .... ..o.
      ..o. o... .... ..p.
      mmpm pabm mmmm mmmm
      nnnn nccn nnnn nnnn
      cbba baab cbbc
      dcdc cdcd dcdc`,
  },
};
