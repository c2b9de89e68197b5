import type { LibraryCharacter } from '../character';

export const galaxyDream: LibraryCharacter = {
  id: 'galaxy-dream',
  title: 'Galaxy Dream',
  tags: ['sci-fi', 'fantasy'],
  model: 'slim',
  palette: {
    abcde: ['#8a63e8', '#6344c4', '#44319a', '#2d246e', '#1c1848'],
    1234: ['#ffc2f0', '#f783e0', '#b95ee8', '#7a55dc'],
    xyz: ['#d8fdff', '#72e2fa', '#4a9bf0'],
    w: ['#ffffff'],
    fg: ['#fff2a8', '#f7c65a'],
    stu: ['#f7e8ff', '#dcc6f5', '#b79de0'],
    r: ['#ffb5e6'],
  },
  base: {
    head: `
      4
      43323322 32211223 43322334
      43232213 21132112 33222233
      z4332233 232tst32 43322334
      z434323t 3eessee3 43433434
      yz4343ts twzsszwt z434434z
      yyz44tss rwyssywr yz4zz4zy
      xyzzzuts tsssssst yyzyyzyy

      44333344 zzzzzzzz
      43322334 zzzzzzzz
      33222233 uuuuuuuu
      32211223 uuuuuuuu
      32122123 uuuuuuuu
      32211223 uuuuuuuu
      22122122 tttttttt
      21211212 tttttttt`,
    body: `
      cccc cbddddbc cccccccc
      dccd cbbbbbbc dccccccd
      dcbc bbaabwbc dcbbbcwd
      cbac ba3aabcc cbabbabc
      ca3b a323abcd cba33abc
      b32a 3212bccd ba3223ab
      a23b 223bcdwd cba3w23b
      b3ac 3abccddc dcba332a
      cbbc bbcdddcb ddcbba3b
      dccd cwdddcba dwdccbbc
      dddc ddddcba3 eddddccd
      eddc dddcba32 eedddddd

      cbbddbbc eeeeeeee`,
    rightArm: `
      baab bab bab
      cbab bbw bbw
      cbbc cbb cbb
      cwcc ccb ccb
      dccd dcc dcc
      cbcd cdc cdc
      babc bcb bcb
      a3ab aba aba
      323w 3a3 3a3
      2122 232 232
      xyyx yxy yxy
      wxxw xwx xwx

      bab www`,
    leftArm: `
      cbbc cbb cbb
      dccb ccb ccb
      ddwc dcc dcc
      cddc ddc ddc
      bccb cwb cwb
      abba bba bba
      4aa4 a4a a4a
      z4wz 4z4 4z4
      zzzz zzy zzy
      yzzy yzy yzy
      xyyx yxy yxy
      wxxw xwx xwx

      bab www`,
    rightLeg: `
      eddd dddc edde
      dwdc ddcb dddd
      ddcb dcba ddwc
      dcba cba3 dccb
      cba3 ba3w cbba
      ba32 a323 baa3
      a3w3 323a a332
      433a 3aa4 4334
      z44z 44z4 z44z
      yzzy zzyz yzwy
      xyyx
      wxxw

      dddd xxxx`,
    leftLeg: `
      dccb cba3 cdde
      cbba ba3a bcdd
      baab aabb abcd
      abbc bbcw babc
      bcwd bccd cbbc
      cddd ccdd dcwd
      cdcc bccb cddc
      4bb4
      z44z 4w44 z44z
      yzzy zyzz yzzy
      xyyx
      wxxw

      dddd xxxx`,
  },
  outer: {
    head: `
      43322122 21122.f. 43322334
      43w321.2 121..fwf 433w2334
      44.32.22 2.....f2 4.3333.4
      4.34.3.3 3......3 4.34.w44
      zz.4w.34 4......4 z4.44.4z
      z.zz.4.z z......z z.zzzz.z
      yy.z.... ........ yy.yy.yy
      xxy..... ........ xyyxxyyx

      43333334 ........
      33gffg33 ........
      3g2222g3 ........
      3f2112f3 ........
      2f1111f2 ........
      2g1221g2 ........
      22ffff22 ........
      21122112 ........`,
    body: `
      .... zf....fz z44zz44z
      .... y.f..f.y yzzyyzzy
      .... x..ff..x xyyzzyyx
      .... ...gg... .xyyyyx.
      .... ........ ..x..x..
      .... ........ ........
      .... ......ff ffff ff......
      .... ....ffg. .... .gff....
      .... ..ffg... .... ...gff..
      ffff ffg..... .... .....gff

      zz....zz ........
      z......z ........
      z......z ........
      zf....fz ........`,
    rightArm: `
      .
      .
      gffg ffg ffg
      .
      .
      .
      .
      .
      .
      gffg fwf fwf`,
    rightLeg: `
      .
      .
      .
      .
      .
      .
      .
      .
      .
      gffg`,
  },
};
