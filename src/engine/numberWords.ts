/** Words that multiply a rupee amount, with their power of ten. */
export const SCALE_WORDS = [
  { exponent: 3, words: 'k thousand thousands hazar hazaar hajar hajaar हज़ार ஆயிரம் ஆயிரத்து' },
  { exponent: 5, words: 'l lk lac lacs lak lakh lakhs laakh लाख லட்சம் இலட்சம் லட்சத்து' },
  { exponent: 7, words: 'cr crs crore crores karod karor करोड़ கோடி கோடியே' },
];

const HECTARE_WORDS = 'ha hectare hectares हेक्टेयर हेक्टर ஹெக்டேர் எக்டேர்';

/** Space-separated spellings of each `InputDef` unit and each `LandUnit`. */
export const UNIT_WORDS: Record<string, string> = {
  '₹': '₹ ₨ ௹ rs re inr rupee rupees rupaye रु रू रुपये रुपए रुपया रूपये रूपए ரூ ரூபாய்',
  kW: 'kw kwp kilowatt kilowatts किलोवाट किलोवॉट கிலோவாட்',
  hectares: HECTARE_WORDS,
  years: 'y yr yrs year years saal साल वर्ष ஆண்டு ஆண்டுகள் வருடம் வருடங்கள்',
  months: 'mo month months महीना महीने माह மாதம் மாதங்கள்',
  '%': '% percent प्रतिशत फ़ीसदी சதவீதம்',
  animals: 'animal animals पशु जानवर கால்நடை கால்நடைகள்',
  hectare: HECTARE_WORDS,
  acre: 'ac acre acres एकड़ ஏக்கர்',
  guntha: 'guntha gunthas gunta guntas गुंठा குண்டா',
  cent: 'cent cents decimal decimals सेंट डिसमिल சென்ட்',
  kanal: 'kanal kanals कनाल கனால்',
  bigha: 'bigha bighas बीघा பிகா',
};
