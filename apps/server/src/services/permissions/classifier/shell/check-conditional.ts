import type { TestExpression } from 'unbash';

import { checkPath } from '../paths/check-path';
import { FILE_TEST_OPERATOR } from '../rules/system';
import { checkArithmeticText, expandToText, type ExpansionContext } from './expand-word';

/** Checks the expression of `[[ ... ]]`. */
export async function checkConditional(expression: TestExpression, context: ExpansionContext): Promise<void> {
  switch (expression.type) {
    case 'TestUnary': {
      const operand = await expandToText(expression.operand, context);
      if (FILE_TEST_OPERATOR.test(expression.operator)) checkPath(context.scope, operand, 'list');
      if (expression.operator === '-v') checkArithmeticText(operand, context);
      return;
    }
    case 'TestBinary':
      for (const word of [expression.left, expression.right]) {
        const text = await expandToText(word, context);
        if (/^-(eq|ne|lt|le|gt|ge)$/.test(expression.operator)) checkArithmeticText(text, context);
      }
      return;
    case 'TestLogical':
      for (const operand of expression.operands) await checkConditional(operand, context);
      return;
    case 'TestNot':
      return checkConditional(expression.operand, context);
    case 'TestGroup':
      return checkConditional(expression.expression, context);
  }
}
