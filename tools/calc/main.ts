// Answers one {"job", "input"} JSON object a line with the functions that the screens call.
import { createInterface } from 'node:readline';
import { z } from 'zod';
import { Refusal } from '@/domain/refusal';
import { ductsJob } from './ducts';
import { equipmentJob } from './equipment';
import { amountJob, totalsJob } from './money';
import { priceListJob } from './priceList';
import { roomJob } from './room';

const jobs: Record<string, (input: unknown) => object | Promise<object>> = {
  'price-list': priceListJob,
  amount: amountJob,
  room: roomJob,
  totals: totalsJob,
  equipment: equipmentJob,
  ducts: ductsJob,
};

const requestSchema = z.object({ job: z.enum(Object.keys(jobs)), input: z.unknown() });

async function answer(line: string): Promise<object | undefined> {
  try {
    const { job, input } = requestSchema.parse(JSON.parse(line));
    return await jobs[job]?.(input);
  } catch (error) {
    if (error instanceof z.ZodError) return { refused: true, reason: z.prettifyError(error) };
    if (error instanceof Refusal || error instanceof SyntaxError)
      return { refused: true, reason: error.message };
    throw error;
  }
}

async function main(): Promise<void> {
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim()) console.log(JSON.stringify(await answer(line)));
  }
}

void main();
