import { combineTerms } from '@server/infrastructure/lexicon/lexicon';
import type { Vocabulary } from './word-class';

/** English, and the French that Maghrebi customers mix into Arabic. */
export function listEuropeanWords(): Vocabulary {
  return [
    [
      'staff',
      `${combineTerms('agent representative rep operator employee manager supervisor receptionist advisor', '- s')} owner
      secretary staff staff_member team_member admin boss person_in_charge someone_in_charge whoever_is_in_charge live_chat
      ${combineTerms('customer_', 'service services support care')} call_center call_centre
      service_client service_clientele conseiller conseillere responsable secretaire gerant directeur operateur`,
    ],
    ['department', 'support reception front_desk help_desk management team sales'],
    ['professional', 'doctor dr dentist nurse pharmacist chef driver assistant specialist docteur medecin'],
    ['human', 'human humans human_being humain'],
    ['someone', 'someone somebody anyone anybody some_one person people member quelquun personne'],
    ['machine', 'machine computer'],
    ['real', 'real live actual vrai vraie reel reelle'],
    [
      'bot',
      `bot bots chatbot robot robots ai
      ${combineTerms('auto_ automated_ automatic_ canned_', 'reply replies response responses answers message messages system')}`,
    ],
    ['useless', 'useless stupid unhelpful not_helping isnt_helping not_helpful'],
    ['want', 'want wanna need would_like id_like prefer rather demand request require veux voudrais besoin'],
    ['can', 'can could may possible how what_do_i_have what_do_i_need let have help assistance peux puis'],
    ['exists', 'is_there are_there where_is'],
    [
      'talk',
      'talk talking speak speek speaking chat chatting contact contacting reach call get_in_touch get_through parler contacter joindre',
    ],
    ['respond', 'reply respond answer look_at assist take_over get_back_to_me there available'],
    ['converse', 'to_help_me'],
    ['callMe', 'call_me ring_me phone_me contact_me give_me_a_call callback call_back appelez_moi rappelez_moi'],
    [
      'transferMe',
      `${combineTerms('transfer connect put pass switch forward redirect direct hand', '_me')} passez_moi`,
    ],
    ['transfer', 'transfer transferred connect connected escalate switch forward hand_over put_through'],
    ['fetch', 'get give_me bring find_me'],
    ['refuse', 'no_need do_i_have do_i_need without instead_of rather_not'],
    ['not', 'not dont do_not never no pas'],
    ['stop', 'stop stop_sending enough no_more turn_off disable tired sick done_with'],
    ['narration', 'am_i ill i_will was were been after already nice thanks_for'],
    ['getBack', 'get_back_to_you let_you_know'],
    ['when', 'when if once before upon'],
    ['with', 'to with w avec au'],
    ['from', 'from of in at on de du'],
    ['language', 'english arabic french urdu hindi'],
    ['or', 'or ou'],
    ['my', 'my our mon'],
    ['boundary', 'but because about regarding and so'],
    [
      'filler',
      `a an the this that these your ur any some one_of i im id me you u is be do who just please pls plz kindly now right_now
      asap urgent urgently immediately directly back over through here hi hello hey ok if_possible this_chat the_chat
      conversation damn goddamn bloody fucking je un une le la les svp stp bonjour`,
    ],
  ];
}

/** Arabic in Latin letters. Matched by consonant skeleton, so one spelling stands for all its vowel variants. */
export function listArabiziWords(): Vocabulary {
  return [
    [
      'staff',
      `${combineTerms('- l el', 'mowazaf muwathaf mwadhaf mwadaf mwa6af mowazzaf mas2oul mas2ul masoul mudir sekreter', '- a in')}
      ${combineTerms('khedmet_ 5edmet_', '- el_ el', '3omala 3omala2 zabayen')}`,
    ],
    ['professional', 'doktor doktora tbib'],
    ['human', 'insan bashar bani_adam bnadem adami'],
    ['someone', '7ad 7ada hada a7ad ahad wa7ad wahed sha5s shakhs chakhs chkoun'],
    ['real', '7a2i2i 7aqiqi 7akiki 7agigi ha2i2i haqiqi'],
    [
      'want',
      'badi badna abgha ab8a ab3a abi 3ayez 3ayza 3awez 3awza ayez ayza bghit areed me7tag me7taga me7taj n7eb 7abeb lazem',
    ],
    ['can', 'momken fini ba2dar a2dar agdar aqdar khali 5ali khalini'],
    ['exists', 'fi fih aku kayn'],
    ['talk', `${combineTerms('a n', 'kalem tkalem 7ki hki 7chi hder twasal')}`],
    ['respond', combineTerms('y', 'rod 7ki hki kalemni tesel jawebni sa3edni 7akini')],
    ['callMe', 'kalemouni etaslo_fiya etaslo_fini etaslo_biya 3ayto_liya'],
    ['transferMe', '7awelni hawelni wasalni t7awelni'],
    ['fetch', '3atini a3tini hatli dawez'],
    ['refuse', 'balash bala bidoun mabghitch ma_bghitch mabadi mabi'],
    ['not', 'mesh mech'],
    ['with', 'ma3 m3a wya 3ala 3al'],
    ['from', 'men'],
    ['mine', 'taba3i beta3i dyali'],
    ['boundary', 'bas 3ashan'],
    ['filler', 'law_sama7t law_samaht 3afak chi shi ana ma3i liya daroori salam mar7aba'],
  ];
}

/** Arabizi words too short for a skeleton to identify them. */
export const SHORT_ARABIZI_WORDS: Vocabulary = [
  ['not', 'ma mo mu'],
  ['with', '3a l li b bi'],
  ['filler', 'el al il ay ma3i ma3e'],
];
