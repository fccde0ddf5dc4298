import type { Script } from '@/ports/vision';

const english = [
  'Ward Library Notice',
  'The library opens at nine every morning.',
  'Talking books are on the ground floor,',
  'to the left of the main door.',
  'You may borrow four books at a time',
  'and keep them for three weeks.',
  'Ask at the desk if you need any help.',
];

const hindi = [
  'पुस्तकालय की सूचना',
  'पुस्तकालय हर सुबह नौ बजे खुलता है।',
  'सुनने वाली किताबें नीचे के कमरे में हैं।',
  'आप एक बार में चार किताबें ले सकते हैं।',
  'उन्हें तीन सप्ताह के भीतर लौटा दें।',
  'सहायता के लिए कर्मचारी से पूछें।',
];

const tamil = [
  'நூலக அறிவிப்பு',
  'நூலகம் காலை ஒன்பது மணிக்குத்',
  'திறக்கப்படும். ஒரு முறைக்கு நான்கு',
  'புத்தகங்களை எடுத்துச் செல்லலாம்.',
  'உதவிக்குப் பணியாளரிடம் கேளுங்கள்.',
];

const bill = [
  'Corner Grocery',
  'Basmati rice ₹240.00',
  'Toor dal ₹165.50',
  'Sunflower oil ₹189.00',
  'Tea leaves ₹72.00',
  'Bath soap ₹38.00',
  'Total ₹704.50',
];

/** The first half is the left column. */
const columns = [
  'Rain reached the coast',
  'early on Monday and',
  'moved slowly north.',
  'Farmers welcomed it',
  'after a long dry month',
  'and began to sow rice.',
  'A new bus route will',
  'join the station to the',
  'eye hospital next week.',
  'Each stop along the',
  'way will be announced',
  'in three languages.',
];

const recipe = [
  'Ginger Tea',
  'Boil one cup of water with crushed ginger.',
  'Add a spoon of tea and half a cup of milk.',
  'Let it rise twice, then strain it.',
  'Sweeten it to taste and serve it hot.',
];

/** What each drawn page says, line by line in reading order. */
export const PAGES = {
  'english-page': { script: 'Latn', lines: english },
  'hindi-page': { script: 'Deva', lines: hindi },
  'tamil-page': { script: 'Taml', lines: tamil },
  bill: { script: 'Latn', lines: bill },
  'two-columns': { script: 'Latn', lines: columns },
  'upside-down': { script: 'Latn', lines: recipe },
  sign: { script: 'Latn', lines: ['Platform 2', 'Ticket Office'] },
} satisfies Record<string, { script: Script; lines: string[] }>;
