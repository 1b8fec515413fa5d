export interface Credit {
  title: string;
  description: string;
  url?: string;
}

interface CreditSection {
  title: string;
  credits: readonly Credit[];
}

export const CREDIT_SECTIONS: readonly CreditSection[] = [
  {
    title: 'Data',
    credits: [
      {
        title: 'Weather data by Open-Meteo.com',
        description: 'Forecasts and past weather, under CC BY 4.0.',
        url: 'https://open-meteo.com/',
      },
      {
        title: 'Field visits by RAIF, Junta de Andalucía',
        description:
          'The symptom forecast learned from its technicians’ vineyard records and from Copernicus ERA5 weather, under CC BY 4.0.',
      },
    ],
  },
  {
    title: 'Science',
    credits: [
      {
        title: 'Downy mildew',
        description:
          'Baldacci 1947; Blaeser and Weltzien 1979; Kennelly et al. 2007; Rossi et al. 2008; Bleyer et al. 2008; Dubuis et al. 2012.',
      },
      { title: 'Powdery mildew', description: 'Gubler et al. 1999.' },
      { title: 'Botrytis', description: 'Broome et al. 1995.' },
      { title: 'Black rot', description: 'Spotts 1977; Molitor et al. 2016.' },
      { title: 'Vine growth', description: 'Lebon et al. 2004; Molitor et al. 2014.' },
    ],
  },
  {
    title: 'Design and software',
    credits: [
      { title: 'Jersey 15 and Nunito Sans', description: 'Typefaces, under the SIL Open Font License 1.1.' },
      { title: 'Material Design Icons', description: 'By Pictogrammers, under the Apache License 2.0.' },
      {
        title: 'Open-source software',
        description: 'React Native, Expo, SQLite, Django and the libraries of their communities.',
      },
    ],
  },
];
