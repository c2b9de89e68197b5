import type { LibraryCharacter } from '../character';

export const sunMummy: LibraryCharacter = {
  id: 'sun-mummy',
  title: 'Sun Mummy',
  tags: ['spooky', 'adventure'],
  model: 'classic',
  palette: {
    abcd: ['#fbf1d5', '#e6d3a8', '#bfa57e', '#8a7058'],
    fgh: ['#ffe883', '#f2b93b', '#b97d28'],
    mno: ['#3f7fe0', '#2b55b0', '#203a7d'],
    xy: ['#b9fff0', '#2fdcc0'],
    k: ['#211a26'],
    r: ['#e5484d'],
  },
  base: {
    head: `
      cbbaabbb bbaaabcc cbbaabbc
      ddccbbcd ccdcbbaa dccbbccd
      cbbaabbc baabbaab cbbaabbc
      dccbbccd aabbaabc dccbbccd
      cbaabbcd kkxkkxkk cbabbabc
      ccbbccdd dkykkykd ccbbbbcc
      dbaabbba aaabbccb dbbaabbd
      ddccbbcc ccbbaaab ddccccdd

      cbbaabbc dddddddd
      bbccbaab dccccccd
      aabbccbb dccccccd
      baaabbcc dddddddd`,
    body: `
      c
      cbbc
      cbbc
      dccd cbbaabbc dccbbaab
      baab aabbccdc baabbccd
      cbbc bccdbaab ccdcbbaa
      dcdc dbaaabbc bbaabbcc
      baab aabbccdd aabccdcb
      cbbc
      c
      c
      d

      bbbbbbbb dddddddd`,
    rightArm: `
      baab
      ccbb
      bccc
      aabb
      bbaa
      cdcc
      baab
      cbba
      dccb
      baab
      cbbc
      dcdc

      baab dddd`,
    rightLeg: `
      c
      c
      cbbc
      dccd
      baab
      cbba
      dccc
      aabb
      bbaa
      cdcc
      baab
      dccd cdcd dddd

      cccc dddd
      cccc cccc`,
  },
  outer: {
    head: `
      hggfggff fmfyyfmf hggffggh
      onnmnnmm mgfrrfgm onnmmnno
      hggfggff fggggggf hggffggh
      onnnnmmm ........ onnmmnno
      hggggff. ........ hggggggh
      oonnnmm. ........ oonnnnoo
      hhgggfff ........ .hggggh.
      oonnnnmm m......m ..onno..

      hngnngnh ........
      gngmmgng ........
      gmfmmfmg ........
      gmfmmfmg ........
      fmfmmfmf ........
      fmfmmfmf ........
      fmfmmfmf ........
      fmfggfmf ........`,
    body: `
      gffg fgyyyygf gffnnffg
      nmmn mfgffgfm nmmggmmn
      .... gmmrrmmg .ggnngg.
      .... nyffffyn ...hh...
      .... ..gyyg.. ........
      .
      .
      .
      hggh gffrrffg hggggggh
      baab aagmmgaa baabbaab
      cbab abgffgba cbabbabc
      cbbb bagmmgab cbbbbbbc

      gffffffg ........`,
    rightArm: `
      .
      .
      gffg
      nymn
      .
      .
      .b.. .... .... ....
      .
      gffg
      hrgh hggh hhhh hggh
      b... .... .... ..b.
      c... .... .... ..c.`,
    rightLeg: `
      baab abgf cbab
      cbab bagm cbbb
      cbbb abgf cbbc
      gffg ffhg hggh
      .
      .
      .... ..a. .... ....
      .... ..b. .... ....
      .
      hggh gyfg hggh`,
  },
};
