-- Holds the space-separated tokens from src/services/notes/tokenize.ts, so the tokenizer only splits them.
CREATE VIRTUAL TABLE `note_search` USING fts5(
	title,
	project,
	body,
	content = '',
	contentless_delete = 1,
	prefix = '1 2 3',
	tokenize = "ascii tokenchars '+#'"
);
