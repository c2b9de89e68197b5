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
      33222222 22122122 32222223
      32212112 11211211 22122122
      32122222 21122112 21222212
      33222212 212s1122 32211223
      3323222t 2kksskk2 32222223
      333232ts swksskws 33233233
      33322tss rwxssxwr 32333323
      3333uuts tssuusst 33322333

      33233233 33333333
      32222223 33333333
      22122122 uuuuuuuu
      21211212 uuuuuuuu
      21122112 uttttttu
      21211212 uttttttu
      22122122 tttttttt
      21222212 tttttttt`,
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
