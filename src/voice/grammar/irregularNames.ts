import { spellingKey, wordsOf } from './text';

/** Common words in contact lists whose English spelling does not follow their sound. */
const SPELLINGS = `
  Singh सिंह सिंग সিং சிங் సింగ్ ಸಿಂಗ್ സിംഗ് સિંહ ਸਿੰਘ ସିଂ سنگھ
  Mehta मेहता મહેતા ਮਹਿਤਾ ମେହେତା
  Nair नायर நாயர் నాయర్ ನಾಯರ್ നായർ
  Iyer अय्यर ஐயர் അയ്യർ
  Banerjee बनर्जी ব্যানার্জি
  Chatterjee चटर्जी চ্যাটার্জি
  Mukherjee मुखर्जी মুখার্জি
  Chaudhary Choudhary Choudhury Chowdhury चौधरी চৌধুরী
  Ayesha Aisha आयशा আয়েশা ஆயிஷா ആയിഷ عائشہ
  Yusuf Yousuf यूसुफ ইউসুফ യൂസഫ്
  George जॉर्ज জর্জ ஜார்ஜ் జార్జ్ ಜಾರ್ಜ್ ജോർജ്
  John जॉन ஜான் జాన్ ಜಾನ್ ജോൺ
  Joseph जोसेफ ஜோசப் ജോസഫ് جوزف
  Thomas थॉमस தாமஸ் థామస్ ಥಾಮಸ್ തോമസ്
  David डेविड டேவிட் డేవిడ్ ಡೇವಿಡ್ ഡേവിഡ്
  Peter पीटर பீட்டர் పీటర్ ಪೀಟರ್ പീറ്റർ
  Michael माइकल மைக்கேல் മൈക്കിൾ
  Mathew Matthew मैथ्यू மேத்யூ മാത്യു
  Mary मैरी মেরি மேரி మేరీ ಮೇರಿ മേരി
  Sunny सनी ਸੰਨੀ സണ്ണി
  Office ऑफिस অফিস ஆபீஸ் ఆఫీస్ ಆಫೀಸ್ ഓഫീസ് ઓફિસ ਆਫਿਸ ଅଫିସ آفس
  Driver ड्राइवर ड्रायव्हर ড্রাইভার டிரைவர் డ్రైవర్ ಡ್ರೈವರ್ ഡ്രൈവർ ડ્રાઇવર ਡਰਾਈਵਰ ଡ୍ରାଇଭର ڈرائیور
  School स्कूल স্কুল ஸ்கூல் స్కూల్ ಸ್ಕೂಲ್ സ്കൂൾ સ્કૂલ ਸਕੂਲ ସ୍କୁଲ اسکول
  Bank बैंक बँक ব্যাংক பேங்க் బ్యాంక్ ಬ್ಯಾಂಕ್ ബാങ്ക് બેંક ਬੈਂਕ ବ୍ୟାଙ୍କ بینک
  Plumber प्लंबर প্লাম্বার பிளம்பர் ప్లంబర్ ಪ್ಲಂಬರ್ പ്ലംബർ પ્લમ્બર ਪਲੰਬਰ پلمبر`;

const BY_SPELLING = new Map(
  SPELLINGS.split('\n')
    .map(wordsOf)
    .flatMap((group) => group.map((word) => [spellingKey(word), group])),
);

/** Every spelling of the word, if it is one of them. Two spellings of a name give the same array. */
export function irregularSpellings(word: string): string[] | undefined {
  return BY_SPELLING.get(spellingKey(word));
}
