import { wordSet } from '../letters';

/**
 * The commonest Indian and English names. One of them marks capitalised words with no label as a
 * person's name. A labelled name never needs to be here.
 */
export const COMMON_NAMES = wordSet(`
  aarav aaron abdul abhay abhishek abraham acharya adam adams aditi aditya agarwal aggarwal
  agnihotri agrawal ahmad ahmed ajay akash akhtar akshay alam alan alex alexander ali alice allen
  alok aman amanda amar amit amol amrita amy anand anant ananya anderson andrew angela anil anita
  anjali ankit ann anna anne ansari anthony anup anuradha anurag anusha aparna apte archana arif
  arjun arora arthur arun arvind arya asha ashish ashok ashwin ashwini avinash ayesha babu bai
  bailey bajaj baker balaji banerjee bano bansal barbara barman barua basu begum behera ben
  benjamin bhandari bharat bhardwaj bhaskar bhat bhatia bhatt bhattacharya bhavna bhosale bibi
  biswas bose brian brown campbell carl carlos carol carter catherine chakraborty chand chandra
  chandran charles charlotte chatterjee chaudhary chauhan chavan chawla chen chetan chloe chopra
  choudhary chowdhury chris christopher claire clark collins cooper daniel daniela das dash david
  davies davis deepa deepak dennis desai deshmukh deshpande devi dey dhillon diana dilip dinesh
  divya dixit doe donald donna dsouza dubey dutta dwivedi edward edwards elizabeth emily emma eric
  ethan evans farooq fatima fernandes frank gaikwad gandhi ganesh garcia garg gary gaurav gautam
  geeta george ghosh gill girish goel gokhale gonzalez gopal govind gowda goyal grace gregory
  grover gupta hall hannah hari harish harpreet harris harry harsh hasan hassan hegde helen hema
  hemant henry hernandez howard hughes hussain ian ibrahim imran iqbal irfan islam ismail iyengar
  iyer jack jackson jacob jadhav jagdish jain jaiswal james jane jason jaya jayant jeffrey jena
  jennifer jessica jha jitendra joan john johnson jonathan jones jose joseph joshi joshua juan
  julia julie justin jyoti kadam kailash kalpana kamal kamala kamath kannan kapil kapoor karan
  karen karthik kartik katherine kaur kaushik kavita kavya keith kelly kenneth kevin khan khanna
  khatun kim kiran kishore kohli komal krishna krishnamurthy krishnan kulkarni kumar kumari kunal
  lakshmi lal lalit larry lata latha laura lauren laxmi lee lewis liam linda lisa lopez lucy luis
  madhu madhuri mahajan mahendra mahesh majumdar malhotra malik mamta mandal mani manish manisha
  manju manoj margaret maria marie martin martinez mary mathew mathur matthew maurya meena
  meenakshi meera megan megha mehra mehta melissa menon michael michelle miller mishra mitchell
  mittal mohamed mohammad mohammed mohan mohanty mohd mohit mondal moore morgan morris muhammad
  mukesh mukherjee murali murphy murthy murugan nagaraj naidu naik nair nambiar nancy nanda
  nandini narayan narayanan narendra naresh nath nathan naveen nayak neeraj negi neha nelson
  nguyen nicholas nicole nikhil nilesh nirmala nisha nitin noah oliver olivia padma pal pallavi
  pandey pandit pankaj parekh parker parmar parveen patel pathak patil patricia patrick paul pawan
  pawar perez peter philip phillips pillai pooja prabhu pradeep pradhan prakash pramod pranav
  prasad prashant pratap praveen preeti prem priya priyanka pushpa qureshi rachel radha raghav
  rahman rahul rai raj raja rajan rajendra rajesh rajiv rajput raju rakesh ram rama ramachandran
  raman ramesh ramya rana rani ranjan rao rashid rashmi rathod rathore ravi ravindra rawat rebecca
  reddy rekha richard ritu robert roberts robinson rodriguez rohan rohit ronald roy ruth ryan
  sachin sagar saha sahoo sahu sai saini salim sam samantha sameer samuel sandeep sandhu sandhya
  sandra sangeeta sanjay sanjeev santosh sara sarah sarita sarkar satish saurabh saxena scott sean
  seema sen sengupta seth sethi shah shaikh shankar sharma sharon shashi sheikh shekhar shenoy
  shetty shilpa shinde shiv shobha shruti shukla shweta shyam siddharth siddiqui simon simran
  singh sinha smith sneha sofia solanki soni sophie sridhar srinivas srinivasan srivastava stephen
  steven stewart subhash subramaniam subramanian sudha sudhir sultana suman sumit sundaram sunil
  sunita suraj surendra suresh susan sushil swamy swati syed tandon tanvi tarun taylor thakur
  thomas thompson timothy tiwari tom tran tripathi trivedi turner tyagi uma umesh usha vaibhav
  vandana varghese varma varun venkat venkata venkatesh verma victor vidya vijay vikas vikram
  vinod vishal vishnu vivek walker wang watson william williams wilson wong wright yadav yash
  yogesh yusuf zhang
`);
