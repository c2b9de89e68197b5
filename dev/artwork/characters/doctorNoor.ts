import type { LibraryCharacter } from '../character';

export const doctorNoor: LibraryCharacter = {
  id: 'doctor-noor',
  title: 'Doctor Noor',
  tags: ['jobs'],
  model: 'slim',
  palette: {
    abcd: ['#f5a3c0', '#dd78a5', '#b5558c', '#843d70'],
    stur: ['#e0a87e', '#c98d66', '#a66c52', '#dd8470'],
    efg: ['#ffffff', '#e7ecf6', '#b9c4dc'],
    hijl: ['#6fe0cf', '#3bbab3', '#278f98', '#1e6678'],
    w: ['#ffffff'],
    k: ['#261824'],
    xy: ['#4f2c20', '#8f5a32'],
    m: ['#3d4260'],
    n: ['#f04e5a'],
    z: ['#ffd455'],
  },
  base: {
    head: `
      ccbbbbab bbaaaabb cbbbbbbc
      cbbabbbb baabbaab cbabbabc
      cbabbbbc cfeeeefc cbbaabbc
      ccbbbbcc cttttttc ccbbbbcc
      dcbbbbcu tkksskkt dcbbbbcd
      dccbbcct swxssxws dccbbccd
      ddcbccct rwyssywr ddccccdd
      dddcccbb btsssstb dddccddd

      ccbbbbcc dddddddd
      cbbbbbbc dddddddd
      cbbaabbc dddddddd
      bbabbabb dddddddd
      bbaaaabb cccccccc
      baabbaab cccccccc
      baaaaaab cccccccc
      bbaaaabb cccccccc`,
    body: `
      j
      jiij
      jiij ihhiihhi jiiiiiij
      jiij ihhiihhi jiiiiiij
      jiij iihiihii jiiiiiij
      jiij iiiiiiii jiiiiiij
      jiij iiihhiii jiiiiiij
      jiij iihhhhii jiiiiiij
      jiij iiiiiiii jiiiiiij
      ljjl jjjjjjjj ljjjjjjl
      l
      ljjl jiijjiij ljjjjjjl

      jjjjjjjj llllllll`,
    rightArm: `
      feef fee fee
      fhif eee ffff fee
      gijf fee ffff ffe
      gffg fef gggg ffg
      ggfg gfg gfg
      feef fee fee
      gfef fee fee
      gffg ffg ffg
      gggg ggg ggg
      jiij iii iii
      tsst sst sst
      utts tst tst

      eee ttt`,
    rightLeg: `
      jiij
      jiij ihij jiij
      jiij ihij jiij
      jiij ihij jiij
      jiij
      ljij jijj ljjl
      jiij ihhj jiij
      jiij ihij jiij
      jiij
      ljjl
      cbbc beeb cbbc
      f

      jjjj gggg`,
  },
  outer: {
    head: `
      ccbbabbb bbaaaabb cbbbbbbc
      cbbabbab baabbaab cbabbabc
      cbabbabb bfeeeefb cbbaabbc
      ccbbabbb b......b ccbbbbcc
      dcbabbc. ........ dcabbacd
      dccbbcb. ........ dcbbbbcd
      ddcbczb. ........ ddccccdd
      dddccbba a......a dddccddd

      ccbbbbcc dddddddd
      cbbbbbbc dddddddd
      cbbaabbc dddddddd
      bbabbabb dddddddd
      bbaaaabb c......c
      baabbaab c......c
      baaaaaab c......c
      bbaaaabb b......b`,
    body: `
      ffff cbbaabbc cbbaabbc
      gffg emcbbcme fcbbbbcf
      gffg emf.cfme feccccef
      gffg emf..fme feeeeeef
      gffg ege..mnf feeeeeef
      gffg gwg..ggg feeeeeef
      gffg fge..fef ffeeeeff
      gffg fef..fef gggggggg
      gffg ggf..fgg feeffeef
      gffg efe..efe feeffeef
      gffg ffe..eff feeffeef
      gffg fee..eef ffeffeff

      fccccccf ........`,
    rightArm: `
      .
      .
      .
      .
      .
      .
      .
      feef eee eee
      gffg fff fff`,
    rightLeg: `
      gffg fee. .... gfef
      gffg fee. .... gfef
      gffg ffe. .... .fff
      gggg ggf. .... .ggg
      .
      .
      .
      .
      .
      ihhi`,
  },
};
