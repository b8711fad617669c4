import { common } from '../common';
import { posts } from '../posts';
import { labelled } from './labelled';

const { tabs } = common;
const { brand, editor, ideas, morning } = posts;

export const posting = {
  'post-ideas': {
    title: 'Post ideas',
    summary: 'The best days for your page to post about',
    keywords: 'social media content manager',
    alt: 'Post ideas, with a choice of audience and today’s best days to post about.',
    task: 'Find a day to post about',
    steps: labelled`
      Tap ${tabs.today}, then ${ideas.title} at the top.
      Choose who you post for: ${ideas.audiences.business}, ${ideas.audiences.church}, ${ideas.audiences.school} or ${ideas.audiences.creator}.
      Tap an idea under ${ideas.today} or ${ideas.week}.`,
    nextTask: 'Get an idea each morning',
    nextSteps: labelled`
      In ${ideas.title}, find ${morning.section}.
      Turn on ${morning.title}, and set the ${morning.time}.`,
    tip: 'Ideas follow your country and interests. Turn on more interests to get more ideas.',
  },
  posts: {
    title: 'Make a picture post',
    summary: 'Turn any day into a picture to share',
    keywords: 'whatsapp status instagram facebook flyer greeting card image',
    alt: 'The post editor, with a picture for Nigeria’s Independence Day.',
    task: 'Make the picture',
    steps: labelled`
      Tap the name of any day or holiday, then tap ${posts.post}.
      Under ${editor.panels.design}, choose a look and its colours. ${editor.sizes.square} suits a page, and ${editor.sizes.story} suits a status.
      Tap ${editor.panels.words} to change the ${editor.titleField} and ${editor.bodyField}.`,
    nextTask: 'Send it',
    nextSteps: labelled`
      Tap ${editor.share}.
      Choose the app or the person to send it to.`,
    tip: labelled`A post that you change saves itself. Find it again in ${ideas.title}, under ${posts.drafts.title}.`,
  },
  'brand-kit': {
    title: 'Your brand on posts',
    summary: 'Add your name, logo and colours once',
    keywords: 'business church school shop color',
    alt: 'The brand kit, with a sample post that shows how your name and colours will look.',
    task: 'Add your name and logo',
    steps: labelled`
      Tap ${tabs.more}, then ${ideas.title}, then ${brand.title}.
      Type your ${brand.name}. Put your phone number or website in ${brand.contact}.
      Tap ${brand.logo.add}, and choose it from your pictures.
      Choose your ${brand.mainColour}.`,
    nextTask: 'Use your own photo',
    nextSteps: labelled`
      In ${brand.title}, tap ${brand.photo.add}.
      When you make a post, choose the ${posts.templates.photo} template.`,
    tip: 'There is no Save button here. Each change is kept as you make it.',
  },
};
