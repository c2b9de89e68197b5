import type { LibraryCharacter } from '../character';

export const pumpkinPatch: LibraryCharacter = {
  id: 'pumpkin-patch',
  title: 'Pumpkin Patch',
  tags: ['spooky', 'food'],
  model: 'classic',
  palette: {
    abcd: ['#ffb347', '#f78a26', '#d9611f', '#a3401f'],
    yz: ['#ffdf52', '#4a1616'],
    efgh: ['#8560b8', '#644596', '#473274', '#2f2352'],
    mno: ['#8fc74f', '#579a3f', '#356b38'],
    ijl: ['#f7de8b', '#dab65a', '#a67f3c'],
    pq: ['#7d5236', '#513326'],
    k: ['#271a2c'],
    r: ['#e2544a'],
  },
  base: {
    head: `
      dcbdcbcb cbabbabc dcbccbcd
      cbacbacb bzbaabzb cbaccabc
      cbacbacb bzzbbzzb cbaccabc
      cbacbacb bzybbyzb cbaccabc
      cbbcbbcb bbabbabb cbbccbbc
      cbbcbbcb zzbzzbzz cbbccbbc
      dcbdcbdc czzzzzzc dcbddbcd
      ddcddcdd dcbccbcd ddcddcdd

      dcbccbcd dddddddd
      ccbbbbcc dddddddd
      bbcbbcbb dddddddd
      cbboobbc dddddddd
      cbboobbc dddddddd
      bacbbcab dddddddd
      bcabbacb dddddddd
      cbaccabc dddddddd`,
    body: `
      gggg gjiiiijg gggggggg
      gffg fpjjjjpf gffffffg
      gffg fprpprpf gffffffg
      gffg fqpqqpqf gffffffg
      gffg fprpprpf gffffffg
      gffg fqpqqpqf gffffffg
      gggg gprpprpg gggggggg
      gggg gqpqqpqg gggggggg
      ljlj jljiijlj ljljjljl
      qppq pppppppp qppppppq
      qppq pppppppp qppppppq
      qqqq qppqqppq qqqqqqqq

      ffjjjjff qqqqqqqq`,
    rightArm: `
      feef
      ffef
      gfff
      grrg gffg gggg gffg
      grkg gffg gggg gffg
      ffef
      gfff
      gffg
      hggh
      jiij
      ijil
      ljlj

      feef jilj`,
    rightLeg: `
      qppq
      qppq pppp qppq
      qppq
      qppq pmnp qppq
      qppq pnoq qppq
      qppq
      qpqq
      qqpq
      jiij
      ljjl
      hggh gffg hhhh
      k

      qqqq kkkk`,
  },
  outer: {
    head: `
      ..nm.... .....nmn .no.....
      ...n.... ......n. ..n.....
      ..o..... ........ ........

      ....n... ........
      ....mn.. ........
      nm.no... ........
      .nnpqo.. ........
      ..oqpnm. ........
      ...onmm. ........
      .....nm. ........
      .....mn. ........`,
    body: `
      fiej eijijije fjijjijf
      gffg fe.ji.ef gfeffefg
      gffg efg..gfe gfeefffg
      gffg ffg..gff gfmnmffg
      gffg mng..gff gfnmnfeg
      hggh nog..gfg gfkfkfeg
      hggh gfg..gfg hgfffrrh
      gffg gfh..hfg gfffgrkg
      .... ...il... gfeffefg
      gffg ff.j..ff gfeffefg
      gffg ef.l..fe gffffffg
      hgfg fg....gf hgfggfgh

      ffjiijff ........`,
    rightArm: `
      efef
      .g.f
      .
      .
      .
      .
      .
      lppl
      ijij
      j.i.
      ..j.

      effe ....`,
    rightLeg: `
      gffg fg.. .... gffg
      gfgh g... .... hgfg
      h.h. h... .... .hgh
      .... .... .... ..h.
      .
      .
      .
      ljlj
      i.ij
      j..l`,
  },
};
