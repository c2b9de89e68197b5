import type { LibraryCharacter } from '../character';

export const velvetVampire: LibraryCharacter = {
  id: 'velvet-vampire',
  title: 'Velvet Vampire',
  tags: ['spooky', 'fantasy'],
  model: 'slim',
  palette: {
    1234: ['#6a5f96', '#453c6e', '#2d274d', '#1c1833'],
    stu: ['#e6dbf5', '#cfc0e8', '#a896c9'],
    abcd: ['#f5475f', '#c92a4b', '#921d42', '#611638'],
    mno: ['#594e7a', '#3e355c', '#292341'],
    w: ['#ffffff'],
    v: ['#d4d2e8'],
    k: ['#1a1226'],
    g: ['#f5c752'],
    r: ['#f2b8d8'],
  },
  base: {
    head: `
      33222222 22111122 32222223
      32211122 21122112 32122123
      33222223 23t22t32 22211222
      43322333 3ssssss3 33222233
      4333s33t tkksskkt 43322334
      4433tuss swassaws 43333334
      4443utss rssssssr 44333344
      u44uuuts tswddwst u444444u

      33233233 uuuuuuuu
      32222223 uuuuuuuu
      22122122 uuuuuuuu
      21211212 uuuuuuuu
      21211212 uuuuuuuu
      21211212 uuuuuuuu
      21122112 tttttttt
      22122122 tttttttt`,
    body: `
      nnnn nvwuuwvn nnnnnnnn
      onno ncwwwwcn onnnnnno
      onno ncbwwbcn onnnnnno
      onno ncbvvbcn onnnnnno
      onno ncbbbbcn onnnnnno
      onno ncbggbcn onnnnnno
      onno ndcbbcdn onnnnnno
      onno ndcggcdn onnnnnno
      onno ndccccdn onnnnnno
      oooo oddooddo oooooooo
      onno nmmnnmmn onnnnnno
      onno nnnnnnnn onnnnnno

      nnvuuvnn oooooooo`,
    rightArm: `
      nmmn mmn mmn
      nmmn nmn nmn
      onno nmn nmn
      onno nnn nnn
      oono ono ono
      nmmn nmn nmn
      onno nmn nmn
      onno nnn nnn
      cccc ccc ccc
      wvwv wvw wvw
      tsst sst sst
      utts tst tst

      nnn ttt`,
    rightLeg: `
      onno nmmn onno
      onno nmno onno
      onno nmno onno
      onno nmno onno
      onno
      dccd
      vwwv
      vwwv wwwv vvvv
      uvvu
      oooo oggo oooo
      onnm nmmn oooo
      k

      oooo kkkk
      oooo cccc`,
  },
  outer: {
    head: `
      322vww22 2w121122 32222223
      33vv2.22 wv.22..2 33222233
      .3.3.... v....... .3.33.3.
      .
      n....... ........ n......n
      nb...... ........ nnnnnnnn
      nba..... ........ onnmmnno
      onbba... ........ oonnnnoo

      33222233 ........
      3v222223 ........
      2v212122 ........
      2w121122 ........
      2w121212 ........
      2w121212 ........
      2w211122 ........
      2w121122 ........`,
    body: `
      nmmn mbgaagbm nmmmmmmn
      onno mb.ww.bm nmmnnmmn
      onnb nb.wv.bn nmnnnnmn
      onnb b......b bnbnnbnb
      onnc b......b cbcbbcbc
      onnc c......c oooooooo
      oonc c......c onnmmnno
      oond c......c onnmmnno
      oond d......d onmnnmno
      oood d......d onmnnmno
      oood d......d onmnnmno
      oood ........ onnoonno

      nmmmmmmn ........
      mb....bm ........
      mb....bm ........
      mb....bm ........`,
    rightArm: `
      nmmn mmn mmn
      nmnn nmn nmn
      onnn nnn nnn
      nbnb bnb bnb
      b.c. .c. .c.
      .
      .
      cbbc bab bab
      cgcc ccc ccc

      mmn ...`,
    rightLeg: `
      onnb b... .... nmno
      onnb b... .... nmno
      onnc c... .... nnno
      oonc c... .... onoo
      oood .... .... onoo
      o.od .... .... o.oo
      ...d .... .... ...o`,
  },
};
