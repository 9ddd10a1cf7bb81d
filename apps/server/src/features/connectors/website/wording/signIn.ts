import { among, exactly } from './phrases';

export const SIGN_IN = among(`
  connexion, connecte[rz], je me connecte, identifie[rz], je m identifie, identification, authentifi[a-z]+, ouvrir une session,
  log ?[io]n, sign ?[io]n, authenticate
`);
export const SIGN_IN_IN_MARKUP = /log ?[io]n|sign ?[io]n|connexion|connect|auth|session|identif/;
export const SIGN_UP = among(`
  inscription, inscri(re|s|vez), cree[rz]?, creation, nouveau client, premiere (connexion|visite), activer (mon|votre),
  sign ?up, register, registration, create, join, new (customer|account|user), get started
`);
export const SIGN_UP_IN_MARKUP = /sign ?up|regist|inscri|creat|join/;
export const SIGN_OUT = among(
  'deconnexion, deconnecte[rz]?, fermer (la|ma) session, log ?(out|off), sign ?(out|off)'
);
/** Forms that also ask for an address or a name. */
export const OTHER_FORM = among(`
  newsletters?, lettre d information, abonne[rz], m abonne, actualites, offres, recherche[rz]?, contact(er|ez)?, oublie, reinitialis[a-z]+, suivi, suivre, eligibilite,
  (un)?subscribe, mailing, offers, search, forgot(ten)?, reset, recover, track, coupon, promo
`);
export const CONTINUE = among(
  'continuer, suivant, valider, entrer, acceder, envoyer, confirmer, verifier, continue, next, submit, enter, go, ok, confirm, verify, proceed'
);
/** Controls beside a form's own button. */
export const SIDE_DOOR = among(`
  oubliee?s?, perdu, aide, afficher, masquer, annuler, retour, renvoyer, nouveau code, sans mot de passe, lien, france ?connect, autre,
  forgot(ten)?, lost, help, trouble, show, hide, reveal, toggle, cancel, back, resend, new code, link, passkey, sso, another, different,
  google, facebook, apple, microsoft, twitter, github, linkedin, paypal
`);

export const LOGIN = among(`
  identifiant, utilisateur, courriel, e ?mail, mail, adresse electronique, pseudo, matricule, telephone, mobile, compte,
  (numero|n|no|code|reference) (de |d )?(client|abonne|adherent|assure|allocataire|societaire|contrat|fiscal|securite sociale|ligne|dossier),
  log ?in, user ?(name|id)?, identifier, account, customer, member(ship)?, phone, id
`);
export const ONLY_A_LOGIN = among(
  'identifiant, utilisateur, (numero|n|reference) (de )?client, user ?(name|id), log ?in, (account|customer) (number|id)'
);
export const NEXT_STEP = exactly('continuer?, (etape )?suivante?, next');
export const LOGIN_IN_MARKUP =
  /user|log|mail|ident|account|member|client|customer|nick|pseudo|name/;
export const NOT_LOGIN = among(
  'captcha, search, recherche[rz]?, query, q, newsletter, coupon, promo, otp, postal, zip, postcode, naissance, birth'
);
export const PASSWORD = among(
  'mot de passe, code (secret|confidentiel|personnel), pass ?word, passwd, pwd'
);
export const NEW_PASSWORD = among(
  'nouveau, ancien, actuel, confirm[a-z]*, choisi[a-z]+, new, old, repeat, retype, again, verify, choose, create'
);
export const REMEMBER = among(`
  souvenir, souvenez, rester connectee?, memoriser, retenir, confiance, ne plus (me )?(le )?(re)?demander, cet (appareil|ordinateur), ce navigateur, garder ma session,
  remember ?(me)?, (keep me|stay) (signed|logged|connected), trust(ed)?, (not|t) ask, this (device|browser|computer)
`);

const SECRET =
  '(identifiants?|mot de passe|code (secret|confidentiel|personnel|d acces)|e ?mail|utilisateur|informations (d identification|de connexion|saisies)|password|credentials|user ?name|login|details|combination|combinaison)';
export const REFUSAL = among(`
  ${SECRET} [a-z ]{0,45}(incorrecte?s?|invalides?|erronee?s?|inconnue?s?|(non|pas) (valides?|valables?|reconnue?s?|correcte?s?|(les? )?bons?)|ne correspond(ent)? (pas|a aucun)|invalid|wrong|(not|t) (match|correct|valid|right|recogni[sz]ed|found)),
  (mauvaise?|erreur d|erreur de|verifie[rz] (vos|votre)|incorrect|invalid|wrong|bad|unknown|unrecogni[sz]ed|(not|t) recogni[sz]e|reconnaissons pas|check your(?= [a-z ]*(password|credentials))|enter a correct) [a-z ]{0,25}${SECRET.replace('e ?mail|', '')},
  aucun compte, compte (inconnu|introuvable), (no|t find an) account (found|with|matches|for), unknown (user|e ?mail),
  (authentication|login|sign in) failed, echec de l (authentification|identification), (pas pu|pas de|impossible de) vous (identifier|authentifier)
`);
/** With one of these, a failure says nothing of the password. */
export const OTHER_CAUSE = among(
  'captcha, robot, technique, indisponible, plus tard, expiree?, technical, unavailable, later, expired, csrf, (login|security|verification) code'
);

export const CODE = among(`
  code (de |d )?(verification|securite|confirmation|validation|connexion|authentification|controle), (envoye|envoyer|sent)( vous| you)? (un|an?) (sms|e ?mail|courriel|text), code (a usage unique|unique|temporaire|recu|envoye|sms|[ad]e? ([0-9]|six|quatre|huit) chiffres),
  code [a-z0-9 ]{0,40}(envoye|recu|transmis|sent|texted|e ?mailed|authenticator), (envoye|envoyer|sent|texted|e ?mailed) [a-z0-9 ]{0,40}code,
  (verification|security|confirmation|authentication|login|sign in|sms|digit|time) (code|passcode|password|pin), (two|2) (factor|step), deux (facteurs|etapes), double authentification, t?otp, 2fa, mfa
`);
export const WRONG_CODE = among(
  'incorrect, invalide?, errone, a expire, (non|pas) (valide|le bon), wrong, expired, (not|t) (valid|right|correct)'
);
export const CODE_FIELD = /code|otp|token|pin|digit|chiffre|2fa|mfa|verif/;
export const NOT_CODE = among(
  'postal, zip, post ?code, promo, coupon, cadeau, gift, parrain[a-z]*, client, captcha, search, recherche[rz]?, newsletter'
);
export const SEND_CODE = among(
  '(recevoir|envoyer|envoyez|obtenir|send|get|text|e ?mail)( [a-z]+){0,3} (code|sms)'
);
export const SEND = exactly('envoyer, continuer, suivant, send, continue, next');
export const SETS_UP = among('active[rz], configure[rz], ajoute[rz], enable, set up, turn on, add');
export const APPROVAL = among(`
  (valide[rz]|confirme[rz]|approuve[rz]|autorise[rz]|accepte[rz]) [a-z ]{0,60}(application|appli|telephone|mobile|smartphone), ouvrez (votre |l )appli[a-z]*, notification [a-z ]{0,25}envoyee, en attente de (votre )?(validation|confirmation),
  (approve|confirm|authori[sz]e) [a-z ]{0,60}(app|phone|device), check your (phone|app), sent [a-z ]{0,20}notification, waiting for (your )?(approval|confirmation)
`);
export const APPROVED = among(
  '^j ai (bien )?(valide|confirme|approuve), ^c est fait, ^i (have |ve )?(approved|confirmed), ^(continuer|continue|done|verifier|check again)$'
);
export const TRUST_DEVICE = among(
  '(confiance a|memoriser|souvenir de|enregistrer) (cet appareil|ce navigateur), appareil de confiance, (trust|remember) this (device|browser|computer), stay signed in, rester connecte'
);
export const YES = exactly(
  '(oui|yes)( .*)?, faire confiance.*, memoriser.*, se souvenir.*, enregistrer cet appareil, trust.*, remember.*'
);

export const CAPTCHA = /captcha|turnstile|challenges cloudflare|arkose|datadome|geetest/;
export const SILENT_CAPTCHA = /invisible|badge|grecaptcha logo/;
export const BOT_CHECK = among(`
  pas un robot, etes (bien )?(un )?humain, suis (un )?humain, anti ?robots?, recopie[rz] (le|les), caracteres (de l image|affiches|ci dessus),
  not a robot, (you are|you re|are you|i am|i m) (a )?human, characters (you see|shown|in the (image|picture)), checking your browser, press and hold, unusual traffic
`);
export const FRANCE_CONNECT = /france ?connect/;
export const OUTAGE = among(`
  (en|de|pour) maintenance, maintenance (en cours|programmee|planifiee|technique), (momentanement|temporairement|actuellement|service|site) (indisponible|inaccessible)s?,
  (under|for|scheduled|planned|undergoing) maintenance, maintenance (mode|in progress), (temporarily|currently|service) unavailable, be (right )?back (soon|shortly), ^maintenance
`);

export const CUSTOMER_AREA = among(`
  (mon|votre) (compte|espace), (espace|acces|compte|portail) (client|abonne|adherent|assure|personnel|perso|particulier|membre|locataire|societaire|salarie|usager)s?, agence en ligne, ^compte$,
  (my|your) account, ^account$, (client|customer|member|tenant|employee)s? (area|portal|zone|cent(er|re)), self service
`);
export const FOR_OTHERS = among(
  'pro, professionnels?, entreprises?, partenaires?, fournisseurs?, vendeurs?, business, partners?, sellers?, suppliers?, admin, staff'
);
export const BRANDED_AREA =
  /^(mon|ma|my) (?!panier|liste|magasin|cart|basket|bag|wishlist|store)[a-z]+( [a-z]+)?$/;
