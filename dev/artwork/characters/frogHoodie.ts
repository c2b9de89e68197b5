import type { LibraryCharacter } from '../character';

export const frogHoodie: LibraryCharacter = {
  id: 'frog-hoodie',
  title: 'Frog Hoodie',
  tags: ['animals', 'cute', 'streetwear'],
  model: 'slim',
  palette: {
    abcd: ['#bdea74', '#8bd158', '#5cab4b', '#3b7f47'],
    efg: ['#fffbdc', '#f0e9b4', '#cfd08f'],
    123: ['#6b4034', '#4a2a2a', '#301b22'],
    stur: ['#d99c6c', '#c28257', '#9f6246', '#e07c68'],
    w: ['#ffffff'],
    k: ['#221825'],
    x: ['#6b3b24'],
    p: ['#ff9db0'],
    mno: ['#7ea6dc', '#5a7fbf', '#40589a'],
    yzh: ['#ffe066', '#f5b83d', '#c98432'],
  },
  base: {
    head: `
      3
      3
      32222222 21122112 33333333
      33222212 212s1122 33333333
      3332222t 2kksskk2 33333333
      333222ts swksskws 33333333
      33322tss rwxssxwr 33333333
      3333uuts tssuusst 33333333

      22222222 33333333
      22222222 33333333
      22222222 uuuuuuuu
      22222222 uuuuuuuu
      22222222 uuuuuuuu
      22222222 uuuuuuuu
      22222222 tttttttt
      22222222 tttttttt`,
    body: `
      cccc cbduudbc cccccccc
      cbbc bbcddcbb cbbccbbc
      cbbc babbbbab cbbbbbbc
      cbbc bbfeefbb cbabbabc
      cbbc bfeeeefb cbabbabc
      cbbc bfeeeefb bbbbbbbb
      dcbc bfeeeefb cbbbbbbc
      dccc cfeeeefc cbbbbbbc
      cbbc cffeeffc cbabbabc
      dccd cgffffgc ccbbbbcc
      dcdc
      oooo nmmnnmmn onnnnnno

      cbbuubbc oooooooo`,
    rightArm: `
      baab bab bab
      bbab bba bba
      cbbb bbb bbb
      cbbc cbb cbb
      ccbc bcc bcc
      bbab bab bab
      cbbb bbb bbb
      cbbc cbb cbb
      dccd dcc dcc
      cdcd
      tsst sst sst
      utts tst tst

      bab ttt`,
    rightLeg: `
      onnn nmmn onno
      nmmn mmmn nnnn
      nnmn nmnn onno
      efef
      uttu
      tsst
      tsst ssst uttu
      tsst
      fefe
      zyyz
      zyyz
      h

      nnnn hhhh`,
  },
  outer: {
    head: `
      cbbbbaab wkwbbwkw cbbaabbc
      cbbabbbb wkwaawkw cbabbabc
      ccbbbbbb pbbddbbp cbbbbbbc
      dcbbbbba a......a ccbbbbcc
      dccbbbba ........ dcbbbbcd
      dccbbbb. ........ dccbbccd
      ddccbbba ........ ddccccdd
      dddcccbb b......b dddccddd

      ccbbbbcc dddddddd
      cbbbbbbc dddddddd
      cbbaabbc d......d
      bbaaaabb d......d
      bbaaaabb c......c
      cccbbccc c......c
      aaabbaaa c......c
      aaabbaaa b......b`,
    body: `
      .... abc..cba cbbaabbc
      .... .bwccwb. dcbbbbcd
      .... ..w..w.. .dccccd.
      .... ..y..w.. ..dddd..
      .... .....y.. ........
      .
      .... ..abba.. ........
      .... .abbbba. ........
      .... .cbccbc. ........
      cbbc c......c cbbbbbbc
      cdcd

      bbbbbbbb ........
      ab....ba ........
      ab....ba ........
      ab....ba ........`,
    rightArm: `
      .
      .
      .
      .
      .
      .ab. .a. .a.
      babb abb abb
      cbbb bbb bbb
      dccc ccc ccc`,
    rightLeg: `
      .
      .
      .
      feef
      .
      .
      .
      .
      yyyy yeyy zyyz
      zzyz zyyz hzzh
      hzzy yeyy hzzh
      h`,
  },
};
