export type SampleDish = [name: string, description: string, price: string];

export interface SampleMenu {
  title: string;
  fontFamily: string;
  paperColor: string;
  accentColor: string;
  sections: Record<string, SampleDish[]>;
  footerLines?: string[];
}

/** Model-written menus of fictional restaurants, by file name. */
export const SAMPLE_MENUS: Record<string, SampleMenu> = {
  'thai-kitchen': {
    title: 'Thai Kitchen',
    fontFamily: 'Noto Sans',
    paperColor: '#fbf6ea',
    accentColor: '#1f5c45',
    sections: {
      STARTERS: [
        ['Chicken satay', 'grilled skewers with peanut sauce and cucumber relish', '8.50'],
        ['Vegetable spring rolls', 'deep-fried, with sweet chilli sauce', '6.50'],
        ['Tom yum goong', 'hot and sour soup with prawns, lemongrass and lime', '8.90'],
      ],
      SALADS: [
        ['Green papaya salad', 'tomato, long beans, lime and crushed peanuts', '9.50'],
        ['Grilled beef salad', 'sirloin, mint, red onion and chilli', '13.50'],
        ['Cucumber salad', 'shallots, coriander and rice vinegar', '6.00'],
      ],
      MAINS: [
        ['Grilled sea bass', 'with lime, garlic and steamed vegetables', '19.50'],
        ['Pad thai', 'rice noodles, prawns, egg, bean sprouts and peanuts', '14.50'],
        ['Green curry', 'chicken, coconut milk, aubergine and basil', '14.90'],
        ['Stir-fried tofu', 'broccoli, ginger and soy sauce', '12.50'],
      ],
      DESSERTS: [
        ['Mango sticky rice', 'with coconut cream and toasted sesame', '7.50'],
        ['Banana fritters', 'with honey and vanilla ice cream', '6.90'],
      ],
    },
    footerLines: ['Our kitchen handles nuts and sesame. Please tell us about any allergies.'],
  },
  trattoria: {
    title: 'Trattoria Sole',
    fontFamily: 'Noto Serif',
    paperColor: '#fffaf2',
    accentColor: '#9c2a1c',
    sections: {
      ANTIPASTI: [
        ['Bruschetta', 'toasted bread with tomato, garlic and basil', '7.00'],
        ['Insalata caprese', 'mozzarella, tomato and olive oil', '10.50'],
        ['Minestrone', 'vegetable soup with white beans', '8.00'],
      ],
      PASTA: [
        ['Fettuccine Alfredo', 'fresh pasta with cream, butter and parmesan', '15.00'],
        ['Tagliatelle ai funghi', 'pasta in a cream sauce with mushrooms and parmesan', '16.00'],
        ['Spaghetti alle vongole', 'clams, white wine and parsley', '18.50'],
      ],
      SECONDI: [
        ['Pollo alla griglia', 'grilled chicken breast with lemon and rocket', '18.00'],
        ['Salmone al forno', 'baked salmon with spinach', '21.00'],
      ],
      DOLCI: [
        ['Tiramisu', 'mascarpone, coffee and cocoa', '7.50'],
        ['Sorbetto al limone', 'lemon sorbet with fresh mint', '5.50'],
      ],
    },
  },
  'casa-lola': {
    title: 'Casa Lola',
    fontFamily: 'Noto Serif',
    paperColor: '#f6eedb',
    accentColor: '#3a2a1a',
    sections: {
      ENTRANTES: [
        ['Gazpacho', 'tomate, pepino y pimiento', '7,00'],
        ['Croquetas de jamón', 'caseras, con alioli', '9,00'],
      ],
      PRINCIPALES: [
        ['Lubina a la plancha', 'con verduras de temporada', '18,50'],
        ['Pollo al ajillo', 'ajo, vino blanco, perejil', '14,00'],
        ['Pisto manchego', 'con huevo de corral', '11,50'],
        ['Paella de marisco', 'gambas, mejillones, calamar', '19,00'],
        ['Sopa de pescado', 'receta de la casa', '9,50'],
        ['Secreto ibérico', 'con patatas panaderas', '17,00'],
      ],
    },
  },
  gasthaus: {
    title: 'Gasthaus zur Linde',
    fontFamily: 'Noto Serif',
    paperColor: '#f7f5ec',
    accentColor: '#274a2b',
    sections: {
      VORSPEISEN: [
        ['Kürbissuppe (G,L)', 'mit Sahne und gerösteten Kernen', '6,50 €'],
        ['Gemischter Salat (M)', 'mit Hausdressing', '5,90 €'],
      ],
      HAUPTGERICHTE: [
        ['Käsespätzle (A,C,G)', 'mit Bergkäse und Röstzwiebeln', '12,90 €'],
        ['Wiener Schnitzel (A,C)', 'vom Kalb, mit Kartoffelsalat', '21,50 €'],
        ['Gebratene Forelle (D,G,H)', 'mit Mandelbutter und Petersilienkartoffeln', '18,90 €'],
        ['Rindergulasch (A,L)', 'mit Semmelknödel', '16,50 €'],
      ],
      NACHSPEISEN: [['Apfelstrudel (A,C,G)', 'mit Vanillesoße', '6,90 €']],
    },
    footerLines: [
      'Allergene: A = Gluten, C = Eier, D = Fisch, G = Milch,',
      'H = Schalenfrüchte, L = Sellerie, M = Senf',
    ],
  },
  'menya-hana': {
    title: '麺屋 はな',
    fontFamily: 'Noto Sans CJK JP',
    paperColor: '#f8f3e8',
    accentColor: '#8c1d18',
    sections: {
      麺類: [
        ['醤油ラーメン', 'チャーシュー、ねぎ、味玉', '850円'],
        ['味噌ラーメン', 'バター、コーン、もやし', '920円'],
        ['ざるそば', 'のり、わさび付き', '780円'],
        ['天ぷらうどん', 'えびと野菜の天ぷら', '980円'],
      ],
      一品料理: [
        ['焼き餃子', '豚肉とキャベツ', '480円'],
        ['鶏の唐揚げ', 'レモン添え', '580円'],
        ['枝豆', '', '350円'],
        ['冷奴', '', '380円'],
      ],
    },
  },
  'not-a-menu': {
    title: 'Riverside Car Park',
    fontFamily: 'Noto Sans',
    paperColor: '#f2f5fa',
    accentColor: '#17408b',
    sections: {
      'PARKING CHARGES': [
        ['Up to one hour', '', '1.50'],
        ['Up to three hours', '', '3.50'],
        ['All day', '', '8.00'],
        ['Lost ticket', '', '20.00'],
      ],
    },
    footerLines: ['Pay at the machine and display your ticket.', 'Park within the marked bays.'],
  },
};
