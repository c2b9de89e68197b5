import type { LibraryCharacter } from '../character';

export const boltBot: LibraryCharacter = {
  id: 'bolt-bot',
  title: 'Bolt Bot',
  tags: ['sci-fi', 'cute'],
  model: 'classic',
  palette: {
    abcd: ['#a8f0e4', '#62cfc9', '#3b9fae', '#2b6c88'],
    efgh: ['#eef1f7', '#b9c1d6', '#7f88a8', '#4b5070'],
    kl: ['#131c33', '#1f3050'],
    xy: ['#c9ff8a', '#62e85f'],
    r: ['#ff5a5f'],
    z: ['#ffd447'],
    o: ['#f59331'],
    p: ['#ff8fb0'],
  },
  base: {
    head: `
      cbbbbbba aaaaaaaa cbbbbbbc
      cbbbbbba kllkkkkk chchhchc
      cbhchcba klxkkxkk cbbbbbbc
      cbhchcba kkykkykk chchhchc
      cbhchcba kpkkkkpk cbbbbbbc
      cbbbbbbb kkykkykk cbzhhzbc
      dccccccb kkkyykkk dccccccd
      ddddddcc kkkkkkkk dddddddd

      ccbbbbcc hhhhhhhh
      cbbaabbc hhhhhhhh
      cbaaaabc hhhhhhhh
      bbahhabb hggggggh
      bbahhabb hggggggh
      bbaaaabb hhhhhhhh
      baaaaaab hhhhhhhh
      aaaaaaaa hhhhhhhh`,
    body: `
      cccc chgggghc cccccccc
      cbbc baaaaaab cbbbbbbc
      cbbc bbbbbbbb cbhhhhbc
      cbbc bbbbbbbb cbbbbbbc
      chhc bbbbbbbb cbhhhhbc
      cbbc bbbbbbbb cbbbbbbc
      chhc bbbbbbbb cbbbbbbc
      cbbc cbbbbbbc cbbbbbbc
      dccd dccccccd dccccccd
      hhhh hghgghgh hhhhhhhh
      gggg gfgffgfg gggggggg
      dccd cbbbbbbc dccccccd

      bbggggbb dddddddd`,
    rightArm: `
      cbbc
      cbbc
      dccd
      h
      gffg
      h
      gffg
      cbbc
      cbbc
      h
      feef
      fhhf ghhg fhhf ghhg

      bbbb ghhg`,
    rightLeg: `
      dccd
      h
      gffg
      h
      gffg feef gffg
      h
      cbbc
      cbbc baab chhc
      cbbc bbab cbbc
      dccd cbbc chhc
      d
      h

      cccc hhhh
      cccc hooh
      cccc hzzh
      cccc hhhh`,
  },
  outer: {
    head: `
      .......e feeeeeef ........
      .......f f......f ........
      ...zz..f f......f ........
      ..zooz.f f......f ........
      ..ozzo.f f......f ........
      ...oo..f g......g ........
      .......g g......g ........
      .......g gffffrzg ........

      .
      .
      .
      ...rr... ........
      ...rr... ........
      .
      .
      eeeeeeee gggggggg`,
    body: `
      .... e......e ........
      .... .ffffff. .gffffg.
      .... .fkkxkf. .fkkkkf.
      .... .fykyyf. .fxxxxf.
      .... .fkykkf. .fyyyyf.
      .... .gggggg. .fyyyyf.
      .... ........ .gggggg.
      .... .r.z.y.. ........
      .
      .
      zzhh zzhhzzhh zzhhzzhh`,
    rightArm: `
      baab
      bzzb baab bbbb baab
      cooc cbbc cccc cbbc
      .
      .
      .
      .
      baab
      crbc cbbc cccc cbbc

      baab ....
      aeea ....`,
    rightLeg: `
      .
      .
      .
      .
      .... .rr. .... ....
      .
      baab
      .
      .
      .
      gffe feef gffg
      hggf gffg hhhh`,
  },
};
