/** Folded, without their dots. */
export const LEGAL_FORMS = (
  'sa sas sasu sarl eurl snc sca sci scop scs selarl gie sprl srl spa sl ' +
  'inc llc llp ltd limited plc corp corporation co pty pte pbc pvt ' +
  'gmbh ag kg ug ohg gbr se bv nv ab oy aps'
).split(' ');
