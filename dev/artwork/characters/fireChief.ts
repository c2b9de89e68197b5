import type { LibraryCharacter } from '../character';

export const fireChief: LibraryCharacter = {
  id: 'fire-chief',
  title: 'Fire Chief',
  tags: ['jobs'],
  model: 'classic',
  palette: {
    abcd: ['#ff6f59', '#e8403a', '#b82a35', '#801f30'],
    efgh: ['#4f628f', '#3b4a75', '#2b3559', '#1e243f'],
    yz: ['#f8f55e', '#d1c23a'],
    ij: ['#f0f3fa', '#b4bcd1'],
    stu: ['#e2a87c', '#c98d64', '#a56b4e'],
    12: ['#4a3029', '#2f1e1f'],
    w: ['#ffffff'],
    k: ['#1c1622'],
    x: ['#4a2c20'],
    o: ['#f5b63c'],
  },
  base: {
    head: `
      22121121 11211211 22122122
      21211211 12111121 21211212
      22112111 11111111 22111122
      22111111 1tttttt1 21111112
      2221t1ts swksskws 22111122
      2222u1ss swxssxws 22211222
      u22uutss ssssssss 22222222
      uuuuutts tssuusst uttttttu

      22122122 uuuuuuuu
      21211212 uuuuuuuu
      21111112 uttttttu
      12111121 uttttttu`,
    body: `
      gggg gfhhhhfg gggggggg
      gffg feeggeef gffffffg
      gffg feejjeef gfeffefg
      gffg fffggfff gffffffg
      zyyz yyyggyyy zyyyyyyz
      jiij iiijjiii jiiiiiij
      zyyz yyyggyyy zyyyyyyz
      gffg fffggfff gffffffg
      gffg fefjjfef gfeffefg
      gffg fffggfff gffffffg
      hggh gffggffg hggggggh
      h

      ffhhhhff hhhhhhhh`,
    rightArm: `
      feef
      fabf ffef ffff ffef
      gbcg gffg gggg gffg
      gffg
      gfgg
      zyyz
      jiij
      zyyz
      gffg
      h
      cbbc
      dccd

      feef dddd`,
    rightLeg: `
      gffg
      gffg feef gffg
      gffg feff gffg
      gffg
      hggh
      gffg
      gffg
      z
      h
      khhk
      khhk hggh khhk
      o

      gggg kkkk
      gggg oooo`,
  },
  outer: {
    head: `
      cbbbaabb bbaooabb cbbaabbc
      ccbyybbb bboyyobb cyybbyyc
      dccccbba aaaooaaa dccccccd
      cbbbb... ........ cbbaabbc
      ddc..... ........ dccccccd

      dcbaabcd ........
      cbcaacbc ........
      bbcaacbb ........
      bacaacab ........
      bacaacab ........
      babaabab ........
      babaabab ........
      bbboobbb ........`,
    body: `
      .... fke..ekf .keeeek.
      .... ak....k. .koyyok.
      .... jk....kj .kyiyok.
      .... .k....kk ..yiyo..
      .... ........ ..yyyo..
      .... ........ .kkkkkk.
      .... ........ ..yyyo..
      .... .k....k. ..oooz..
      kkkk kkkjjkkk kkkjjkkk
      gffg eef..fee gffffffg
      zyyz yyy..yyy zyyyyyyz
      hggh ggg..ggg hggggggh

      .k....k. ........`,
    rightArm: `
      efef
      .
      .
      .
      .
      zyyz yyyy zyyz
      jiij iiii jiij
      zyyz yyyy zyyz
      .
      baab

      feef ....`,
    rightLeg: `
      .
      eeee .... .... ....
      fjff .... .... ....
      gffg .hh. .... ....
      .... hggh .... ....
      .... .hh. .... ....
      zyyz yyyy zyyz
      jiij iiii jiij
      gffg`,
  },
};
