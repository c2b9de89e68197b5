import type { LibraryCharacter } from '../character';

export const captainCoral: LibraryCharacter = {
  id: 'captain-coral',
  title: 'Captain Coral',
  tags: ['adventure'],
  model: 'slim',
  palette: {
    abcd: ['#f0574c', '#cc3440', '#98223c', '#661a36'],
    1234: ['#6e4038', '#4d2b2f', '#351d28', '#22131e'],
    stur: ['#c98a5e', '#b0714b', '#8d553d', '#cf6a58'],
    fgh: ['#ffe99a', '#f0b840', '#b57a2c'],
    w: ['#ffffff'],
    v: ['#dcd8e2'],
    k: ['#1c1420'],
    x: ['#2f8f7c'],
    mno: ['#46486a', '#30304c', '#201f35'],
    ij: ['#8a5636', '#5a3528'],
    yz: ['#4fd6c0', '#26958f'],
  },
  base: {
    head: `
      zzyyzyyy yyyyyyyy zzyyyyzz
      zyyvyyzy yvyyyyvy zyvyyvyz
      zzzzzzzz zzzzzzzz zzzyyzzz
      32212213 2tssks22 21222212
      3322322t tkksskkk 32233223
      433232ts swxssmns 33233233
      43323tss rwyssnns 43233234
      44334gts tssrusst 43344334

      zzzyyzzz 44444444
      zyyyyyyz 44444444
      zyvyyvyz uuuuuuuu
      yyyyyyyy uuuuuuuu
      yyyyyyyy uttttttu
      yvyyyyvy uttttttu
      yyyvvyyy tttttttt
      zyyyyyyz tttttttt`,
    body: `
      vvvv vvuttuvv vvvvvvvv
      vvvv vwwttwwv vvvvvvvv
      vvvv vwwwwwwv vvvvvvvv
      vvvv vwvwwvwv vvvvvvvv
      jjjj jivwwvij jjjjjjjj
      jjjj jiiggiij jjjjjjjj
      jjjj jigiigij jjjjjjjj
      jjjj jiiggiij jjjjjjjj
      zzzz zyyyyyyz zzzzzzzz
      zzzz zzyzzyzz zzzzzzzz
      onno nmmnnmmn nnnnnnnn
      onno nnnoonnn nnnnnnnn

      vvvuuvvv oooooooo`,
    rightArm: `
      baab bab bab
      bbab bba bba
      cbbb bbb bbb
      cbbc cbb cbb
      ccbc bcc bcc
      bbab bab bab
      cbbb bbb bbb
      cccc ccc ccc
      cccc ccc ccc
      wvwv wvw wvw
      tsst sst sst
      utts tgt tgt

      bab ttt`,
    rightLeg: `
      onno nmmn onno
      onno nmmn onno
      onno nmnn onno
      onno
      onno
      jiij
      jiij
      jiij
      jiij
      jggj hffh jjjj
      jiii iiii jiij
      k

      nnnn kkkk
      nnnn jjjj`,
  },
  outer: {
    head: `
      gonnmmmg gmmwwmmg gnnmmnng
      hgnnnmgf fgnvvngf hgnnnngh
      .hgggg.. ..gffg.. .hggggh.
      21.2.12. 1....... 2.1yy1.2
      32.1232. 2....... 32.zy.23
      2.32.21. ........ .32.z23.
      32.23g3. ........ 3.2332.3
      .43.3f.. ........ 43.33.34

      hggggggh ........
      gnnnnnng ........
      gnmmmmng ........
      gnmmmmng ........
      gnmmmmng ........
      gnmmmmng ........
      gmmmmmmg ........
      fgmmmmgf ........`,
    body: `
      baab 2ag..ga2 b232232b
      cbbc 3bg..gb3 b321123b
      cbbc bfh..hfb cb3223bc
      cbbc bbg..gbb cbb33bbc
      dccd cfh..hfc cbabbabc
      dccd cbg..gbc cbabbabc
      dccd ccg..gcc dcbbbbcd
      jiij iiiffiii jigiigij
      cbbc bgyy..gb cbbccbbc
      cbbc agzy..ga cbaccabc
      bbab bg.z..gb bbaccabb
      cbbb bg....gb cbaddabc

      bb2222bb ........
      bb2..2bb ........
      b2g..g2b ........
      b2g..g2b ........`,
    rightArm: `
      gffg fff fff
      hghg ghg ghg
      .
      .
      .
      .
      .
      gffg gfg gfg
      nmfn nmn nmn

      gfg ...`,
    rightLeg: `
      cbab bg.. .... dbbc
      cbab ag.. .... dbac
      cbbb g... .... .cbc
      dcbb g... .... .cbd
      hggg h... .... .ggh
      iiii igii iiii iiii
      j`,
  },
};
