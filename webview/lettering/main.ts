import type { LetteringReply, LetteringRequest } from '../../core/certificate/lettering';
import { listenToApp, sendToApp } from '../bridge';
import { drawName } from './drawName';
import { findMissingGlyphs, isBlank } from './glyphs';

function createReply(request: LetteringRequest): LetteringReply {
  const characters = findMissingGlyphs(request.name);
  if (characters.length > 0) return { type: 'missing_glyphs', characters };
  if (isBlank(request.name)) return { type: 'blank' };
  return { type: 'drawn', image: drawName(request) };
}

listenToApp<LetteringRequest>(request => sendToApp(createReply(request)));
