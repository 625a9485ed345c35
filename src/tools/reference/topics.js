import topics from '../../data/topics.json' with { type: 'json' }

// [{ id, title, summary, forClass, body }]. A body's entries are { heading }, { text, cite } or { term, text }.
export const TOPICS = topics

export const findTopic = id => TOPICS.find(topic => topic.id === id)
