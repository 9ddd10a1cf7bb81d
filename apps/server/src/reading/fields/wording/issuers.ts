const list = (names: string): string[] => names.trim().split(/\s*[,\n]\s*/);

/**
 * Firms and offices that bill many households, as people call them. After `=` come their other
 * names and their sites, where those are not the name itself. Being here is one sign among others.
 */
export const WELL_KNOWN = list(`
  Direction générale des Finances publiques=DGFiP=impots=Finances publiques, Assurance Maladie=ameli, France Travail
  FranceConnect, CAF=Caisse d'allocations familiales, Pôle emploi
  Internal Revenue Service=IRS=Department of the Treasury, Social Security Administration, Franchise Tax Board, HMRC=HM Revenue, Canada Revenue Agency

  EDF=Électricité de France, Engie, GDF Suez, TotalEnergies, Direct Énergie, ekWateur, Enercoop, Vattenfall, Mint Énergie
  Ohm Énergie, Gaz de Bordeaux, Butagaz, Antargaz, Primagaz, Veolia, Saur, Eau de Paris, Lyonnaise des Eaux
  Bouygues Telecom, SFR, Sosh, Free Mobile, Numericable, La Poste Mobile, Prixtel, Coriolis, NRJ Mobile, Canal+=canalplus
  OVHcloud=OVH, Scaleway, Gandi, Infomaniak, Ionos, o2switch, Qonto, SNCF, Ouigo, RATP, Air France, BlaBlaCar, La Poste
  Fnac, Darty, Cdiscount, LDLC, Decathlon, Leroy Merlin, Castorama, Brico Dépôt, Conforama, La Redoute, Veepee, ManoMano
  Carrefour, Auchan, E.Leclerc=Leclerc, Intermarché, Monoprix, Franprix, Super U, Lidl, Aldi, Biocoop, IKEA, Norauto
  MAIF, MACIF, MAAF, Matmut, GMF, MMA, AXA, Allianz, Groupama, Generali, Pacifica, Direct Assurance, MGEN, Swiss Life
  Harmonie Mutuelle, Malakoff Humanis, AG2R La Mondiale, Abeille Assurances, Aviva

  PG&E=Pacific Gas and Electric, Southern California Edison=SCE, SDG&E=San Diego Gas & Electric, SoCalGas, SMUD
  Los Angeles Department of Water and Power=LADWP, Con Edison=conEd=Consolidated Edison, National Grid=nationalgridus=ngrid
  PSE&G, Eversource, Duke Energy, Dominion Energy, Xcel Energy, ComEd=Commonwealth Edison, PECO, BGE=Baltimore Gas and Electric
  Pepco, Delmarva Power, Atlantic City Electric, PPL Electric Utilities=pplelectric, Ameren, Entergy, Evergy, DTE Energy
  Consumers Energy, CenterPoint Energy, Georgia Power, Alabama Power, Mississippi Power, FPL=Florida Power & Light
  Tampa Electric, JEA, AEP Ohio, Appalachian Power, Ohio Edison, Met-Ed, Penelec, JCP&L, West Penn Power, Duquesne Light
  NYSEG, RG&E, Central Hudson=cenhud, Central Maine Power=cmpco, United Illuminating=uinet, We Energies, Alliant Energy
  MidAmerican Energy, NIPSCO, Nicor Gas, Peoples Gas, Columbia Gas, Washington Gas, Atmos Energy, Southwest Gas=swgas
  Piedmont Natural Gas=piedmontng, Philadelphia Gas Works=pgworks, NW Natural, Puget Sound Energy=PSE, Seattle City Light
  Portland General Electric=portlandgeneral, Pacific Power, Rocky Mountain Power, Idaho Power, Avista, NV Energy, APS, SRP
  Tucson Electric Power, PNM, OG&E, Austin Energy, CPS Energy, TXU Energy=txu, Reliant Energy=reliant, Direct Energy
  Green Mountain Energy, Hawaiian Electric, American Water=amwater, Waste Management, Republic Services
  Hydro One, Toronto Hydro, BC Hydro, Hydro-Québec, Enbridge, FortisBC, Telus, Vidéotron
  British Gas, Octopus Energy, OVO Energy, E.ON, ScottishPower, Thames Water, Virgin Media, Vodafone, TalkTalk, Telstra, Optus, AGL

  AT&T, Verizon=verizonwireless, T-Mobile, Xfinity, Comcast, CenturyLink, Cox Communications=cox, DirecTV, Mediacom
  US Cellular, Cricket Wireless, Mint Mobile, Google Fi, Starlink, Windstream
  State Farm, GEICO, Allstate, USAA, Liberty Mutual, Farmers Insurance=farmers, American Family Insurance=amfam, The Hartford
  Erie Insurance, Safeco, Amica, Chubb, MetLife, Aflac, Aetna, Cigna, Humana, UnitedHealthcare=uhc, Kaiser Permanente
  Blue Cross Blue Shield, Delta Dental, Quest Diagnostics, Labcorp

  Amazon Web Services=AWS, Amazon, Google, Microsoft, Netflix, Spotify, Dropbox, GitHub, DigitalOcean, Cloudflare, GoDaddy
  Namecheap, Hetzner, OpenAI, eBay, Etsy, Uber, Lyft, Airbnb, Booking.com, Expedia, DoorDash, Instacart, Deliveroo, FedEx, USPS
  Walmart, Costco, Sam's Club, Kroger, Safeway, Albertsons, Publix, Wegmans, Whole Foods Market=Whole Foods, Trader Joe's
  Walgreens, CVS, Rite Aid, The Home Depot=Home Depot, Lowe's, Best Buy, Office Depot, Macy's, Nordstrom, Kohl's, Dollar Tree
  Dollar General, 7-Eleven, Tesco, Sainsbury's, Asda, Waitrose, H&M, Sephora, Starbucks, McDonald's, Burger King, Wendy's
  Taco Bell, Chipotle, KFC, Tim Hortons, Marriott, Hilton, Hyatt, Hertz, Chevron, Exxon
`);

/** Names that are plain words too, and count only at the start of a short line or as a site. */
export const WELL_KNOWN_WORDS = list(`
  Orange, Free, Suez, Eni, Boulanger, Casino, Picard, Alan, Apple, Target, Staples, Subway, Shell, BP, UPS
  Spectrum, Optimum, Frontier, Sprint, Rogers, Bell, Sky, BT, Progressive, Nationwide, Travelers, Lemonade
`);
