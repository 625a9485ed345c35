export const REFERENCE_ROUTES = [
  { name: 'RuleSection', title: 'Part 97', load: () => require('./RuleSection/RuleSectionScreen') },
  { name: 'Topic', title: 'Topic', load: () => require('./Topic/TopicScreen') }
]
