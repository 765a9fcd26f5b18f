export const relations = {
  couple: '%{first} and %{second}',
  roles: {
    mother: 'Mum',
    father: 'Dad',
    partner: 'Partner',
    child: 'Child',
    sibling: 'Brother or sister',
    twin: 'Twin',
  },
  qualifiers: {
    biological: 'By birth',
    adopted: 'By adoption',
    step: 'Stepfamily',
    married: 'Married',
    unmarried: 'Not married',
    divorced: 'Divorced',
  },
  form: {
    title: 'Add a relative',
    role: 'Who would you like to add?',
    source: 'Who is it?',
    sources: { new: 'Someone new', existing: 'Already in the circle' },
    person: 'Which person?',
    personRequired: 'Choose a person.',
    parentQualifier: 'How are they related?',
    partnerQualifier: 'Are they married?',
    secondParent: { parent: 'Who is their partner?', child: 'Who is the other parent?' },
    noSecondParent: 'Someone else',
    alsoParentOf: 'Whose parent are they too?',
    sharedParents: 'Which parents do they share?',
    sharedParentRequired: 'Choose at least one parent.',
    placeholderHint:
      'You can add their mum and dad later. Until then the tree keeps a place for them.',
    linkDuplicate: 'Yes, link this person',
    submit: {
      mother: 'Add mum',
      father: 'Add dad',
      partner: 'Add partner',
      child: 'Add child',
      sibling: 'Add brother or sister',
      twin: 'Add twin',
    },
    added: 'Added to the tree',
  },
  family: {
    title: 'Family',
    showInTree: 'Show in tree',
    emptyTitle: 'Add the first relative',
    emptyMessage: 'A parent, partner, child, brother or sister',
    addAnniversary: 'Add the wedding anniversary',
    // Keyed by the gender of the person whose relative it is.
    theirs: { female: 'her %{label}', male: 'his %{label}', unknown: 'their %{label}' },
    viewerRole: 'your %{label}',
  },
  plainRoles: {
    parent: { female: 'mum', male: 'dad', unknown: 'parent' },
    stepParent: { female: 'stepmum', male: 'stepdad', unknown: 'step-parent' },
    spouse: { female: 'wife', male: 'husband', unknown: 'spouse' },
    exSpouse: { female: 'ex-wife', male: 'ex-husband', unknown: 'ex-spouse' },
    partner: { female: 'partner', male: 'partner', unknown: 'partner' },
    sibling: { female: 'sister', male: 'brother', unknown: 'sibling' },
    child: { female: 'daughter', male: 'son', unknown: 'child' },
    stepChild: { female: 'stepdaughter', male: 'stepson', unknown: 'stepchild' },
  },
  chain: {
    title: 'How you’re related',
    // Keyed by the gender of the relative.
    yours: { female: 'your %{label}', male: 'your %{label}', unknown: 'your %{label}' },
  },
  edit: {
    open: 'Change the link to %{name}',
    areTwins: 'They are twins',
    siblingHint:
      'Brothers and sisters are linked through their parents. To unlink them, remove the shared parents from one of them.',
    notAllowed:
      'Someone else added this link. Ask the circle’s owner to make you an editor if you need to change it.',
    changedMeanwhile: 'Someone has just changed this link. You now see their version.',
    remove: 'Remove link',
    removeTitle: 'Remove this link?',
    removeMessage: {
      parent: 'Both people stay in the circle, with their dates and stories.',
      partner:
        'Both people stay in the circle. Their anniversary, if they have one, moves to Recently deleted.',
    },
    removed: 'Link removed',
  },
  errors: {
    relation_self_link: 'A person can’t be their own relative. Choose someone else.',
    relation_duplicate: 'These two are already linked this way.',
    relation_too_many_parents:
      'A person can have only two parents by birth. Choose "By adoption" or "Stepfamily", or remove a parent first.',
    relation_cycle: 'This would make someone their own ancestor. Check who is the parent.',
  },
};
