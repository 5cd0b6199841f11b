import type { BusinessChatRefusal } from '@/domain/businessChats/contracts';

export const businessChats = {};

export const businessChatRefusals: Record<BusinessChatRefusal, string> = {};
