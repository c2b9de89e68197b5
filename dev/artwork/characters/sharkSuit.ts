import type { LibraryCharacter } from '../character';

export const sharkSuit: LibraryCharacter = {
  id: 'shark-suit',
  title: 'Shark Suit',
  tags: ['animals', 'cute'],
  model: 'classic',
  palette: {
    abcd: ['#8cc4f0', '#5c9bdb', '#4273b8', '#32508c'],
    efg: ['#ffffff', '#e3edf8', '#b4c6e0'],
    123: ['#5a4660', '#3d3048', '#2a2136'],
    stur: ['#ffdcbd', '#f2bf9b', '#d6987d', '#f7a394'],
    k: ['#1a1f38'],
    w: ['#ffffff'],
    x: ['#3a78c9'],
    mn: ['#e85a6e', '#b03554'],
    y: ['#ffd34d'],
  },
  base: {
    head: `
      33222222 22122122 32222223
      32211212 21211212 22111122
      32122122 12222221 21222212
      33222212 22122122 32211223
      3323222t 2ts1tst2 32222223
      333232ts swksskws 33233233
      33322tss rwxssxwr 32333323
      3333uuts tsssssst u333333u

      33322333 uuuuuuuu
      32211223 uuuuuuuu
      21222212 uuuuuuuu
      22111122 uuuuuuuu
      21211212 uttttttu
      22122122 uttttttu
      21211212 tttttttt
      22211222 tttttttt`,
    body: `
      cccc cgffffgc cccccccc
      cbbc bfeeeefb cbbbbbbc
      cbbc bfeeeefb cbabbabc
      cbbc feeeeeef cbabbabc
      cbbc feeeeeef cbabbabc
      cbbc feeeeeef bbbbbbbb
      dcbc feeeeeef cbbbbbbc
      dccc ffeeeeff cbbbbbbc
      cbbc bfeeeefb cbabbabc
      cbbc bffeeffb cbbbbbbc
      dccd cbffffbc ccbbbbcc
      dccd ccgffgcc dccccccd

      cbbffbbc dddddddd`,
    rightArm: `
      baab
      bbab baaf ffff bbab
      cbbb bbbf eeee cbbb
      cbbc cbbf eeee cbbc
      ccbc bcbf eeee ccbc
      bbab babf eeee bbab
      cbbb bbbf ffff cbbb
      cbbc cbbg ffff cbbc
      dccd
      d
      tsst
      utts

      baab tttt`,
    rightLeg: `
      cbbc bbff cbbc
      cbab babf cbbc
      cbab babb cbab
      cbbc bbbc cbbc
      ccbc cbcc dccd
      cbbb baab cbbc
      cbbc bbab cbbc
      cbbc
      dccd
      d
      b
      f

      cccc gggg`,
  },
  outer: {
    head: `
      cbbbbbab baaaaaab cbbddbbc
      cbbbbbbb bkbaabkb cbcddcbc
      ccbbbbbf feeeeeef cbcddcbc
      cbdbdbfe .e.e.e.e ccbddbcc
      cbdbdbfe ........ dcbbbbcd
      dcbbbff. ........ dccbbccd
      dccffeee ........ ddccccdd
      ddgfffef e......e dddccddd

      ccbddbcc dddddddd
      cbcddcbc dddddddd
      cbcddcbc g......g
      bbcddcbb g......g
      bbaddabb g......g
      bbaccabb g......g
      baaaaaab f......f
      baaaaaab f......f`,
    body: `
      .... ...gg... cbbccbbc
      .... ...y.... .ccaacc.
      .... ........ ...dd...
      .... ........ ...dd...
      .... ........ ..cddc..
      .... ........ ..dddd..
      .
      .
      emme emmeemme emmeemme
      emme emmeemme emmeemme
      gnng gnnggnng gnnggnng`,
    rightArm: `
      .
      .
      .
      .
      .
      c... .... .... ...c
      cb.. .... .... ...c
      cbab baab .... cbbc
      dcbb cbbc cccc dccd
      ddc. .... .... ...d
      dd.. .... .... ....`,
    rightLeg: `
      .... .... .... dc..
      .... .... .... dc..
      .... .... .... d...
      .... .... .... dd..
      .... .... .... .dd.
      .
      .
      .
      .
      cbba baab cbbc
      cbbb kbbk cbbc
      gffm emem gffg`,
  },
};
