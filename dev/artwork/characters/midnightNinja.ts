import type { LibraryCharacter } from '../character';

export const midnightNinja: LibraryCharacter = {
  id: 'midnight-ninja',
  title: 'Midnight Ninja',
  tags: ['adventure'],
  model: 'classic',
  palette: {
    abcd: ['#6872a8', '#4a5285', '#353a66', '#232546'],
    efg: ['#ff6257', '#d9333f', '#96213a'],
    stu: ['#f5cba3', '#e0ab83', '#b8805f'],
    w: ['#ffffff'],
    k: ['#14121f'],
    hij: ['#eef2fa', '#aab4cf', '#6c7599'],
    y: ['#f7c84f'],
  },
  base: {
    head: `
      ccbbbbbb bbaaaabb cbbbbbbc
      cbbbabbb baabbaab cbabbabc
      c
      dcbbbbcu ukkttkku ccbbbbcc
      dcbbbbct twksskwt cbcbbcbc
      dccbbbba baaaaaab dccbbccd
      ddccbcbb cbbaabbc dcdccdcd
      dddccccc dcbbbbcd ddcddcdd

      ccbbbbcc dddddddd
      cbbbbbbc dddddddd
      cbbaabbc dddddddd
      bbabbabb dddddddd
      bbaaaabb dddddddd
      bbaaaabb dddddddd
      baaaaaab dddddddd
      bbaaaabb cccccccc`,
    body: `
      cccc cbddddbc cccccccc
      cbbc baddddab cbbbbbbc
      cbbc bbaddabb cbabbabc
      cbbc cbbaabbc cbabbabc
      cbbc cbbabbbc cbbbbbbc
      dcbc cbabcbbc cbcbbcbc
      dccd cabccbcc dcbbbbcd
      dccd dccccccd dccccccd
      g
      g
      cbbc babccbab cbbbbbbc
      dccd cbbddbbc dccccccd

      cbbddbbc dddddddd`,
    rightArm: `
      baab
      bbab
      cbbc
      dccd
      uttu
      tsst
      tsst
      jiij
      ijii
      jiji
      dccd
      tsst

      baab tttt`,
    rightLeg: `
      cbbc
      cbab
      cbab
      cbbb
      cbbc baab cbbc
      dccd
      jiij
      ijii
      iiji
      jiij
      dccd cbbc dccd
      dddd cdcc dddd

      cccc dddd`,
  },
  outer: {
    head: `
      .
      gffffeee feeeeeef gffeeffg
      ggggffff gffffffg ggfeefgg
      ........ ........ ...fe...
      ........ ........ ..f..f..
      .....cbb baaaaaab ..g..f..
      ......cc .cbbbbc. .....g..
      ........ ...cc... ........`,
    body: `
      feef effeeffe yfeeeeff
      gggg .gff.fgj .kygffg.
      .... ......j. .yyj....
      .... .....j.. ..jij...
      .... ....h... ...jij..
      .... ...hyh.. ....jij.
      .... ..j.h... .....jij
      .... .j...... ......yy
      feef feeeefef feeeeeef
      gffg gffffefg gffffffg
      .... .....ef. ........
      .... .....fg. ........

      ffffffff ........`,
    rightArm: `
      ihhi ihi. .... .ihi
      jiij jij. .... .jij
      ihhi .... ....
      .
      .
      gffg
      .
      cbbc
      bhhb cbbc cccc cbbc
      ciic dccd dddd dccd

      ihi. ....`,
    rightLeg: `
      .
      .
      .b.. .a.. .... .b..
      cbab baab bbbb cbbc
      cbbc cbab cccc cbbc
      dccd
      gffg`,
  },
};
