import { among, exactly } from './phrases';

export const MORE = among(`
  (voir|afficher|charger|montrer) (plus|davantage|la suite|[0-9]+ .*(de plus|supplementaires|autres)), (voir|afficher|charger) (les|d) ([0-9]+ )?autres,
  plus (de (factures|documents|resultats|commandes)|anciens?|anciennes?), (precedent|suivant|anterieur|archive)e?s, ancien(ne)?s, tout (afficher|voir), (voir|afficher) tout, tout l historique, historique complet, full history,
  (load|show|see|view) ([0-9]+ )?(more|all$), ^more( (invoices|bills|documents|results|orders|receipts|statements))?$, older, earlier, annee precedente, previous year, (previous|past|archived) [a-z]+s
`);
export const NOT_MORE = among(
  'details?, infos?, informations?, options, actions, offres?, offers?, produits?, products?, filtres, filters'
);
export const NEXT = exactly(
  '(aller a la )?(page )?suivante?( page suivante)?, suiv, (go to )?(the )?next( page)?( next page)?'
);
export const NEXT_SIGN = /^[›»>→❯▶⟩]$/;
export const NEXT_IN_MARKUP = among('next, suivant, (chevron|angle|arrow) right');
export const PAGE_NUMBER =
  /^(?:(?:go to |aller a la )?page )?(\d{1,3})(?: (?:go to |aller a la )?page \1)?$/;

export const CAROUSEL = /carousel|slide|swiper|slick/;
export const COUNTER = among('cart, basket, panier, badge, notifications?');
/** On a document's page, these lead to another. */
export const NEIGHBOUR = among('precedente?, suivante?, prochaine?, previous, prev, next');
/** Shows more of a list than what is still to be paid. */
export const WIDER = exactly(
  'tout, toutes, tous, (paye|regle|archive|termine|livre|passe)e?s, historique, archives?, all, paid, past, completed, delivered, archived, history'
);

export const YEAR = /(?<!\d)20\d\d(?!\d)/;
export const PERIOD = among(`
  annees?, an, periodes?, exercice, mois, derniers?, dernieres?, precedente, tout, toutes, tous, archives?, choisir, selectionner, filtrer, par, passees,
  years?, period, months?, days, last, past, previous, all, time, select, choose, filter, by, placed, tax
`);
export const SPAN = among(
  '[0-9]+ derniers (mois|jours), annee (precedente|derniere), (last|past) ([0-9]+ )?(days|months|years?)'
);
export const PERIOD_PICKER = among(
  'annees?, periodes?, exercice, years?, period, date range, time filter'
);
export const CONTRACT = among(
  'contrats?, lignes?, logements?, sites?, compteurs?, points? de livraison, abonnements?, comptes?, vehicules?, employeurs?, contracts?, lines?, propert(y|ies), premises, meters?, accounts?, polic(y|ies), subscriptions?, services?'
);
export const SURE_CONTRACT = among(
  'contrats?, logements?, compteurs?, contracts?, propert(y|ies), premises'
);
/** A risk, a supply, a line or a home. */
export const COVERED = among(`
  auto, moto, habitation, sante, prevoyance, electricite, gaz, car, motor, electricity, gas,
  0[1-9]( ?[0-9]{2}){4}, [0-9]+ (bis |ter )?(rue|avenue|av|boulevard|bd|chemin|allee|impasse|place|quai|route), [0-9]+ [a-z ]+ (street|road|lane|avenue)
`);
export const PICKS = among('choisir, selectionner, select, choose');
export const ON_SALE = among('nos, our, (?<!(mes|vos|my|your) )(offres|formules|offers|plans)');
export const CONTRACT_ADDRESS =
  /(contra[ct]+|ligne|line|logement|site|account|compte|policy|property)s?( id)? [a-z]{0,3} ?\d+$/;
export const PLAN = /[€$£]|\d ?(g[ob]|kva)\b/i;
export const SETTING = among(
  'principale?, defaut, expiration, naissance, langue, frequence, prelevement, mensualites?, date d effet, primary, default, expiry, birth, language, frequency, renewal, next'
);
export const KIND_PICKER = among(
  'types? de documents?, categories?, rubrique, document types?, category'
);
export const CHOOSE = exactly(
  'choisir, selectionner, acceder, gerer, voir, consulter, ouvrir, select, choose, manage, view, open, (voir le |view )?details?'
);
export const SEARCH = exactly(
  'rechercher, lancer la recherche, afficher, filtrer, search, show, filter'
);
export const APPLY_FILTER = exactly(
  'ok, go, valider, (afficher|voir|filtrer|rechercher|appliquer|actualiser|choisir|selectionner|show|view|filter|search|apply|refresh|select)( (les |le )?(factures|documents|resultats|filtres?|invoices|bills|results|filters?))?'
);

export const BACK = among('^retour$, ^retour (a|aux?|vers), ^revenir, ^(go )?back');
export const CLOSE = exactly(
  '(x )?(fermer|close|dismiss)( (la |le |the |this )?(fenetre|modale?|dialog|window|popup|panel|apercu|preview))?( fermer| close)?'
);
export const CLOSE_SIGN = /^[×✕✖╳xX]$/;
export const LATER = exactly(`
  ((me le )?rappeler |rappelez( le)? moi |peut etre |je le ferai |voir )?plus tard, pas maintenant, non merci, (ignorer|passer)( cette etape| pour (le moment|l instant))?,
  (remind me |maybe |ask me )?later, not now, no thanks?( you)?, skip( this step| for now)?,
  continuer sans .*, continue without .*, (non merci|no thanks|plus tard|not now) (continuer|continue|acceder|take me|go) .*
`);
export const CARRY_ON = exactly('(continuer|poursuivre|continue|proceed)( (vers|sur|to) .*)?');
export const BY_CONTINUING = among('accept[a-z]*, agree[a-z]*, conditions, terms');
export const ENTER = among(
  'voir, consulter, afficher, acceder, aller, tout, toutes, tous, plus, see, view, show, open, go, all, more'
);

export const COOKIES = among(
  'cookies?, traceurs, consent(ement)?, vie privee, privacy, didomi, onetrust, tarteaucitron, axeptio'
);
export const REFUSE_COOKIES = among(`
  ^(tout |je )?(refuser?|rejeter|interdire), (continuer|fermer|poursuivre) sans (accepter|consentir), non merci,
  ^(i )?(reject|refuse|decline|deny|disagree), without (accepting|agreeing), do not accept, no thanks,
  (necessaires?|essentiels?|necessary|essentials?|required)( cookies)? (uniquement|seulement|only), (uniquement|seulement|only) .*(necessaires?|essentiels?|necessary|essentials?|required)
`);
export const REFUSE_ALL = exactly(
  'tout refuser, refuser tout, continuer sans accepter, (reject|refuse|decline|deny) all'
);
export const COOKIE_CHOICES = among(
  '^(parametrer|personnaliser|gerer|configurer|customi[sz]e|manage), ^(cookie )?(settings|preferences|parametres)'
);
