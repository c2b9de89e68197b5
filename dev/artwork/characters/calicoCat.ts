import type { LibraryCharacter } from '../character';

export const calicoCat: LibraryCharacter = {
  id: 'calico-cat',
  title: 'Calico Cat',
  tags: ['animals', 'cute'],
  model: 'slim',
  palette: {
    efg: ['#fffdf7', '#f4e8dc', '#d6bfb8'],
    abc: ['#ffbb63', '#f2933c', '#c96a2e'],
    mno: ['#5c4d5e', '#41364a', '#2c2436'],
    k: ['#221a2c'],
    x: ['#7fdc7a'],
    p: ['#ff9fb0'],
    w: ['#ffffff'],
    hijl: ['#a3d5ff', '#75b2f2', '#5589d6', '#4064ab'],
    z: ['#ffd84f'],
    r: ['#e8465a'],
  },
  base: {
    head: `
      cbbaabbb baaefmmn nmmnbbbc
      cbaabbab aabeemmm mmmnbabc
      ccbbbbbb babeeemm nmnfbbbc
      gccbbbbf bbeeeeem onffecbc
      gffcbfee ewkeekwe gnfeefcg
      gfffeeee exkeekxe gffeeffg
      ggffffee peeppeep ggffffgg
      gggggfff feffffef gggggggg

      cbbbnnno gggggggg
      cbabnmmn gggggggg
      bbabfmmn gggggggg
      bbaeemnn gggggggg
      babeemmn gffffffg
      baaeemmn gffffffg
      baaeemmm gffffffg
      bbaeemmn gffeeffg`,
    body: `
      ffff fggggggf ffffffff
      gffg feeeeeef gffffffg
      gffg feeeeeef nmfeefmn
      cbfg feeeeeef gfnm nmmeebbc
      bbag feeeeeef fmmn onfeabbc
      cbbg feeeeeef fnno gfffbbcc
      gccg ffeeeeff gffg gffffffg
      ljjl jjjzzjjj ljjjjjjl
      jiij ihhiihhi jiiiiiij
      jiij jhiiiihj jijjjjij
      jiij ijiiiiji jiiiiiij
      ljjl jiijjiij ljjjjjjl

      fffggfff llllllll`,
    rightArm: `
      baab bab bab
      bbab bba bba
      cbbb bbb bbb
      cbbc cbe cbe
      fcbf bee bee
      feef eee eee
      gfef fee fee
      gffg fef fef
      gffg fef fef
      feef eee eee
      feef eee eee
      gfgf fgf fgf

      bab fpf
      bab ppp
      bab fff
      bab pfp`,
    leftArm: `
      feef fee fee
      feef eee eee
      gfef fee fee
      gffg fem fem
      nmfn emm emm
      nmmn mmm mmm
      nmmn nmn nmn
      onno nnn nnn
      fnfo fnf fnf
      feef eee eee
      feef eee eee
      gfgf fgf fgf

      fef fpf
      fef ppp
      fef fff
      fef pfp`,
    rightLeg: `
      jiij ihij jiij
      jiij ihij jiij
      ljjl jiij ljjl
      h
      g
      nmfg feef gffg
      mmnf feef gfnn
      nnff feef gffn
      gffg
      gffg feef gffg
      gffe eeee gffg
      gffe fgfg gggg

      jjjj fppf
      jjjj fppf
      jjjj ffff
      jjjj pfpf`,
    leftLeg: `
      jiij jihi jiij
      jiij jihi jiij
      ljjl jiij ljjl
      h
      g
      gffg fabb bbbc cbfg
      gffb baab babc cbbg
      gffg fbbb bbcc ccfg
      gffg
      gffg feef gffg
      gffe eeee gffg
      gffe gfgf gggg

      jjjj fppf
      jjjj fppf
      jjjj ffff
      jjjj fpfp`,
  },
  outer: {
    head: `
      .....cbb cb....no oon..... ........
      ......cb bpb..npn nn...... ........
      .
      .
      .
      .....ggg ........ ........
      .......e ........ ........
      .....ggf ........ ........

      .
      .
      .
      .
      .
      cc....oo ........
      cb....no ........
      cbb..nno ........`,
    body: `
      rrrr rrrrrrrr rrrrrrrr
      .... .i.zz.i. .i....i.
      .... .i.bb.i. ..i..i..
      .... .zhhhhz. ...ii...
      .... .iiiiii. ..ihhi..
      .... .ijjjji. .iihhii.
      j..j iihpphii jiiiiiij
      jzij ihijjihi jiijjiij
      jiij jhiiiihj jiiabiij
      jiij ijhiihji jiibaiij
      ljjl iihiihii ljjjabjl
      ljjl jiijjiij ljjjbcjl

      rrrrrrrr ........
      ri....ir ........
      ri....ir ........
      rrrrrrrr ........`,
    rightLeg: `
      jiij ihij jiij jmnj
      jiij ihhj jiij jmnj
      ljjl jiij ljjl labl
      hhhh hhhh hhhh habh
      .... .... .... .ef.
      .... .... .... ee..`,
    leftLeg: `
      jiij jihi jiij
      jiij jhhi jiij
      ljjl jiij ljjl
      h`,
  },
};
